import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TonedIcon } from '@/theme/icons';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Row } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function Notice({ icon, tone, text, role }: TonedIcon & { text: string; role?: 'alert' }): ReactNode {
  return (
    <Row style={useStyles().notice}>
      <IconTile icon={icon} tone={tone} />
      <Text role={role} variant="control">
        {text}
      </Text>
    </Row>
  );
}

export function ErrorNotice({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return <Notice role="alert" icon="error" tone="danger" text={text} />;
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    padding: 11,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.rowBackground,
  },
}));
