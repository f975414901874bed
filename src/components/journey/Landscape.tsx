import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useAppColorScheme, useColors } from '@/theme/theme';

const STARS = [
  { cx: 84, cy: 40 },
  { cx: 102, cy: 16 },
  { cx: 152, cy: 12 },
  { cx: 168, cy: 46 },
  { cx: 208, cy: 70 },
];

/** The sky and hills behind the tree: day in light mode, night in dark mode. */
export function Landscape(): ReactNode {
  const colors = useColors();
  const isNight = useAppColorScheme() === 'dark';
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient colors={colors.sky} style={StyleSheet.absoluteFill} />
      <Svg width={220} height={80} fill={colors.skyLight} style={styles.sky}>
        {isNight ? (
          <>
            <Path d="M197 17a13.5 13.5 0 1 0 12 21a13 13 0 0 1-12-21z" />
            {STARS.map((star) => (
              <Circle key={star.cx} {...star} r={1} opacity={0.7} />
            ))}
          </>
        ) : (
          <>
            <Circle cx={187} cy={34} r={29} opacity={0.4} />
            <Circle cx={187} cy={34} r={17} />
          </>
        )}
      </Svg>
      <Svg width="100%" height={60} viewBox="0 0 360 60" preserveAspectRatio="none" style={styles.hills}>
        <Path d="M0 16C60 4 120 22 190 18S310 4 360 0V60H0z" fill={colors.farHill} />
        <Path d="M0 48C90 52 170 32 250 32S330 35 360 38V60H0z" fill={colors.nearHill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, right: 0 },
  hills: { position: 'absolute', bottom: 0 },
});
