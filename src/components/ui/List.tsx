import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { GAP } from '@/theme/metrics';

import { Card } from './Card';
import { Divider } from './Divider';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

/** With less width than this left for the title, the value moves to its own line. */
const MIN_TITLE_WIDTH = 110;

export type ListRowProps = Omit<PressableProps, 'children' | 'style'> & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  accessory?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'neutral',
  accessory,
  ...props
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable aria-label={[title, subtitle, value].filter(Boolean).join(', ')} {...props} style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Row flex={1} justify="space-between" wraps>
        <Column gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
          <Text variant="item" color={tone === 'danger' || props.disabled ? tone : 'primary'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
        {value !== undefined && <Text color="secondary">{value}</Text>}
      </Row>
      {accessory ?? <Icon name="chevron-right" color="secondary" />}
    </Pressable>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="secondary" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.group}>
        <DividedList>{children}</DividedList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: 56, paddingVertical: 9 },
  sectionTitle: { marginTop: 6, paddingHorizontal: 4 },
  group: { gap: 0, paddingHorizontal: 14, paddingVertical: 0 },
});
