import type { ReactNode } from 'react';
import { Image } from 'react-native';

import logoImage from '../../../assets/icons/logo.png';

export function Logo({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={logoImage} fadeDuration={0} style={{ width: size, height: size }} />;
}
