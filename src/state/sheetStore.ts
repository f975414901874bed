import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The open sheet. OverlayHost draws it above the screens and the tab bar, and below the lock screen. */
export const useSheetStore = create<{ sheet: ReactNode }>(() => ({ sheet: null }));

export function openSheet(sheet: ReactNode): void {
  Keyboard.dismiss();
  useSheetStore.setState({ sheet });
}

export function closeSheet(): void {
  useSheetStore.setState({ sheet: null });
}
