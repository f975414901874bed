import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/theme/icons';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function Hint({ text, icon }: { text: string; icon?: IconName }): ReactNode {
  return (
    <Row gap={5} align="flex-start">
      {icon && <Icon name={icon} color="secondary" size={16} />}
      <Text variant="caption" color="secondary">
        {text}
      </Text>
    </Row>
  );
}

export function ErrorMessage({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Row gap={5} align="flex-start">
      <Icon name="error" color="danger" size={16} />
      <Text role="alert" variant="label" color="danger">
        {text}
      </Text>
    </Row>
  );
}
