import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/theme';

/** `fraction` and `markerFraction` run from 0 to 1. */
type ProgressBarProps = { fraction: number; tone: Tone; markerFraction?: number };

function toPercentage(fraction: number): `${number}%` {
  return `${Math.min(1, Math.max(0, fraction)) * 100}%`;
}

/** The bar is decorative: the text beside it states the figures. */
export function ProgressBar({ fraction, tone, markerFraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.track, { width: toPercentage(fraction), backgroundColor }]} />
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: toPercentage(markerFraction) }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.progressTrack },
  marker: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 16,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
