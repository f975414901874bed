import { Keyboard } from 'react-native';

import { useLockStore } from '@/state/lockStore';
import { useServices } from '@/state/services';
import { useColors } from '@/theme/theme';

import { useTabBarClearance } from './useLayout';

/** A snackbar draws above every screen, so `text` must hold no amount and none of the user's text. */
export function useSnackbar(): (text: string) => void {
  const { snackbar } = useServices();
  const colors = useColors();
  const marginBottom = useTabBarClearance();
  return (text) => {
    if (useLockStore.getState().isLocked) return;
    // On iOS the keyboard would cover the snackbar.
    Keyboard.dismiss();
    snackbar.showMessage({ text, marginBottom, textColor: colors.background, backgroundColor: colors.text });
  };
}
