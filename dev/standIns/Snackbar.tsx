import { useEffect, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';

import type { Snackbar, SnackbarMessage } from '@/platform/snackbar';
import { TEXT_VARIANTS } from '@/theme/typography';

const DURATION_MS = 2750;

const useMessageStore = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

export const standInSnackbar: Snackbar = {
  showMessage: (message) => useMessageStore.setState({ message }),
  dismissMessage: () => useMessageStore.setState({ message: null }),
};

export function SnackbarView(): ReactNode {
  const { message } = useMessageStore();
  useEffect(() => {
    const timeoutId = setTimeout(standInSnackbar.dismissMessage, DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  if (!message) return null;
  const { text, marginBottom, textColor, backgroundColor } = message;
  return (
    <Text
      role="status"
      style={[styles.snackbar, { bottom: marginBottom, color: textColor, backgroundColor }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    ...TEXT_VARIANTS.body,
    position: 'absolute',
    left: 16,
    right: 16,
    padding: 14,
    borderRadius: 14,
    pointerEvents: 'none',
  },
});
