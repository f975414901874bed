import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { closeDialog } from './dialogStore';
import { useSettingsStore } from './settingsStore';
import { closeSheet } from './sheetStore';

type LockState = {
  isLocked: boolean;
  /** While locked: whether the screens stay mounted, hidden, because they hold unsaved work. */
  keepsScreens: boolean;
  /** The number of mounted forms and flows with unsaved work. */
  unsavedWorkCount: number;
  /** Set while an action waits for the user to enter the credential again. */
  resolveCredentialCheck: ((isAccepted: boolean) => void) | null;
};

export const useLockStore = create<LockState>(() => ({
  isLocked: true,
  keepsScreens: false,
  unsavedWorkCount: 0,
  resolveCredentialCheck: null,
}));

export function finishCredentialCheck(isAccepted: boolean): void {
  useLockStore.getState().resolveCredentialCheck?.(isAccepted);
  useLockStore.setState({ resolveCredentialCheck: null });
}

/** Resolves to true once the user has passed the lock, or at once if the lock is off. */
export function requestCredential(): Promise<boolean> {
  if (!useSettingsStore.getState().lockEnabled) return Promise.resolve(true);
  finishCredentialCheck(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useLockStore.setState({ resolveCredentialCheck: resolve }));
}

export function lockApp(): void {
  const keepsScreens = useLockStore.getState().unsavedWorkCount > 0;
  useLockStore.setState({ isLocked: true, keepsScreens });
  finishCredentialCheck(false);
  Keyboard.dismiss();
  if (!keepsScreens) {
    closeSheet();
    closeDialog('cancel');
  }
}

export function unlockApp(): void {
  useLockStore.setState({ isLocked: false });
}
