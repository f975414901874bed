import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShort } from '@/hooks/useLayout';
import type { TonedIcon } from '@/theme/icons';

import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

type HeadlineProps = { title: string; message: string };

export function Headline({ title, message }: HeadlineProps): ReactNode {
  return (
    <Column gap={4} style={styles.headline}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

/** The icon, title and explanation at the top of a dialog or of a step in a flow. */
export function Hero({ icon, tone, title, message }: TonedIcon & HeadlineProps): ReactNode {
  return (
    <Column align="center" style={styles.hero}>
      <IconTile icon={icon} tone={tone} size={useIsShort() ? 52 : 68} />
      <Headline title={title} message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({ headline: { alignSelf: 'stretch' }, hero: { paddingVertical: 8 } });
