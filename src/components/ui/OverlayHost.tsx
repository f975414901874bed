import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogStore } from '@/state/dialogStore';
import { useSheetStore } from '@/state/sheetStore';

import { Dialog } from './Dialog';

/** Draws the open sheet and dialog above `children`. A screen reader reaches only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useSheetStore((state) => state.sheet);
  const dialogContent = useDialogStore((state) => state.content);
  // collapsable={false} keeps the native views in place when aria-hidden changes.
  return (
    <>
      <View collapsable={false} aria-hidden={dialogContent !== null} style={styles.layer}>
        <View collapsable={false} aria-hidden={sheet !== null} style={styles.layer}>
          {children}
        </View>
        {sheet}
      </View>
      {dialogContent && <Dialog {...dialogContent} />}
    </>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
