import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { LOGO_COLORS } from '@/theme/colors';

/** The drawing of assets/logo.svg. The file itself is not used, because two copies would share one gradient id. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={LOGO_COLORS.background}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: size * 0.28, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path fill={LOGO_COLORS.sprout} d="M48 50c-1-19 10-29 28-29c1 19-9 30-28 29z" />
        <Path fill={LOGO_COLORS.lowerLeaf} d="M45 58c-16 1-25-8-25-23c16 0 25 8 25 23z" />
        <Path
          fill="none"
          stroke={LOGO_COLORS.sprout}
          strokeWidth={4.5}
          strokeLinecap="round"
          d="M47 76c-2-14-1-25 9-35"
        />
      </Svg>
    </LinearGradient>
  );
}
