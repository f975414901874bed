import type { ReactNode } from 'react';
import { View } from 'react-native';

import LogoImage from '../../../assets/logo.svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden style={{ borderRadius: size * 0.28, overflow: 'hidden' }}>
      <LogoImage width={size} height={size} />
    </View>
  );
}
