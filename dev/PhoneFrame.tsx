import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAX_PHONE_WIDTH = 500;

/** On a wide window, shows the app at the size of a phone. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View style={styles.window}>
      <View style={[styles.screen, isWide && styles.frame]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center', backgroundColor: '#cbd5e1' },
  screen: { flex: 1, overflow: 'hidden' },
  frame: { alignSelf: 'center', width: 390, maxHeight: 844, boxShadow: '0 12px 48px #0f172a40' },
});
