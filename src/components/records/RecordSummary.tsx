import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { DateStyle } from '@/domain/dates';
import { getFirstLine, type RecordDraft } from '@/domain/record';
import { useFormat } from '@/hooks/useFormat';
import { getCategoryLabel } from '@/i18n/labels';
import { CATEGORY_ICONS } from '@/theme/icons';

/** With less width than this left for the title, the amount moves to its own line. */
const MIN_TITLE_WIDTH = 90;

export function RecordSummary({
  record,
  dateStyle,
}: {
  record: RecordDraft;
  dateStyle: DateStyle;
}): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney, formatDate } = useFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <Row>
      <IconTile {...CATEGORY_ICONS[record.category]} />
      <Column flex={1} gap={1}>
        <Row gap={8} wraps>
          <Text
            variant="itemStrong"
            align="left"
            numberOfLines={1}
            style={{ flexGrow: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}
          >
            {record.recipient ?? getCategoryLabel(t, record)}
          </Text>
          <Text variant="itemStrong">{formatStoredMoney(record.amount, record.currency)}</Text>
        </Row>
        <Row gap={6} wraps>
          <Badge label={t(`categories.${record.category}`)} tone={record.category} />
          <Text variant="caption" color="secondary" align="left" numberOfLines={1} style={styles.description}>
            {getFirstLine(record.description)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDate(record.date, dateStyle)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ description: { flexGrow: 1, flexBasis: 1 } });
