import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { TonedIcon } from '@/theme/icons';

export type DialogContent = TonedIcon & {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  alternativeLabel?: string;
};
export type DialogChoice = 'confirm' | 'alternative' | 'cancel';

type DialogState = { content: DialogContent | null; resolve?: (choice: DialogChoice) => void };

export const useDialogStore = create<DialogState>(() => ({ content: null }));

export function closeDialog(choice: DialogChoice): void {
  useDialogStore.getState().resolve?.(choice);
  useDialogStore.setState({ content: null, resolve: undefined });
}

export function showDialog(content: DialogContent): Promise<DialogChoice> {
  closeDialog('cancel');
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ content, resolve }));
}

export async function requestConfirmation(content: DialogContent): Promise<boolean> {
  return (await showDialog(content)) === 'confirm';
}
