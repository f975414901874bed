import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Logo } from '@/components/ui/Logo';
import { useColors } from '@/theme/theme';

/** Matches the native splash screen. It is opaque, so it also covers the content in the app switcher. */
export function SplashScreen(): ReactNode {
  return (
    <Column
      testID="splash"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().background }]}
    >
      <Logo size={112} />
    </Column>
  );
}
