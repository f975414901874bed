import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/theme';

const GLOW_EXTENT = [0, 0.68] as const;

/** Fills the window, and keeps its children below the status bar. */
export function Background({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.container, { backgroundColor: colors.background, paddingTop: useSafeAreaInsets().top }]}
    >
      <LinearGradient
        colors={colors.gradientTop}
        start={{ x: 0.1, y: 0 }}
        end={{ x: 0.9, y: 1 }}
        locations={GLOW_EXTENT}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={colors.gradientBottom}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        locations={GLOW_EXTENT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
