import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { openRecordEditor } from '@/components/editor/RecordEditor';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getFirstLine, type GivingRecord } from '@/domain/record';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { useFormat } from '@/hooks/useFormat';
import { getCategoryLabel } from '@/i18n/labels';
import { GUTTER, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { RecordSummary } from './RecordSummary';

/** Revealed by the swipe. It is no button: the swipe itself opens the confirmation. */
function DeleteIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column aria-hidden align="center" justify="center" gap={0} style={useStyles().deleteIndicator}>
      <Icon name="delete" color="onAccent" size={20} />
      <Text variant="label" color="onAccent">
        {t('common.delete')}
      </Text>
    </Column>
  );
}

function renderDeleteIndicator(): ReactNode {
  return <DeleteIndicator />;
}

export const RecordRow = memo(function RecordRow({ record }: { record: GivingRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney, formatDate } = useFormat();
  const styles = useStyles();
  const confirmDelete = useConfirmDelete();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  async function requestDelete(): Promise<void> {
    // The list recycles this row for another record, so a deletion closes it without animation.
    if (await confirmDelete(record)) swipeableRef.current?.reset();
    else swipeableRef.current?.close();
    setIsSwiped(false);
  }

  const labelParts = [
    record.recipient,
    getCategoryLabel(t, record),
    formatStoredMoney(record.amount, record.currency),
    formatDate(record.date, 'long'),
    getFirstLine(record.description),
  ];

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={requestDelete}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Pressable
        testID="record-row"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDelete}
        disabled={isSwiped}
        onPress={() => openRecordEditor({ record })}
        style={[styles.row, isSwiped && styles.swipedRow]}
      >
        <RecordSummary record={record} dateStyle="shortDayMonth" />
      </Pressable>
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: { marginBottom: 6 },
  row: {
    marginHorizontal: GUTTER,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.rowBackground,
  },
  swipedRow: { backgroundColor: colors.sheetBackground },
  deleteIndicator: {
    minWidth: 78,
    marginRight: GUTTER,
    paddingHorizontal: 8,
    borderRadius: RADII.row,
    backgroundColor: colors.tones.danger.fill,
  },
}));
