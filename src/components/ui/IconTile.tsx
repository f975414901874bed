import type { ReactNode } from 'react';

import type { TonedIcon } from '@/theme/icons';
import { useColors } from '@/theme/theme';

import { Column } from './Flex';
import { Icon } from './Icon';

export function IconTile({ icon, tone, size = 36 }: TonedIcon & { size?: number }): ReactNode {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor }}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </Column>
  );
}
