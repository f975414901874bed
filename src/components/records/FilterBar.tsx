import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, ChipScroller } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Period } from '@/domain/periods';
import { CATEGORIES } from '@/domain/record';
import { useFormat } from '@/hooks/useFormat';
import { updateFilter, useRecordListStore } from '@/state/recordListStore';
import { openSheet } from '@/state/sheetStore';
import { GUTTER } from '@/theme/metrics';

import { CustomRangeSheet } from './CustomRangeSheet';

const RANGE_OPTIONS = ['all', 'week', 'month', 'year', 'custom'] as const;

function selectRange(range: Period | 'custom'): void {
  if (range === 'custom') openSheet(<CustomRangeSheet />);
  else updateFilter({ range });
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return <Chip icon="close" label={label} hint={t('filters.remove')} onPress={onRemove} />;
}

export function FilterBar(): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useFormat();
  const { category, range, recipient, currency } = useRecordListStore((list) => list.filter);
  const isCustomRange = typeof range !== 'string';

  return (
    <Column gap={4} style={styles.bar}>
      <SegmentedControl
        label={t('common.category')}
        options={[
          { value: undefined, label: t('common.all') },
          ...CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
        ]}
        value={category}
        onChange={(value) => updateFilter({ category: value })}
      />
      <ChipScroller>
        <ChipGroup
          label={t('filters.range')}
          options={RANGE_OPTIONS.map((value) => ({
            value,
            label: value === 'all' ? t('common.all') : t(`periods.${value}`),
          }))}
          value={isCustomRange ? 'custom' : range}
          onChange={selectRange}
        />
      </ChipScroller>
      {(isCustomRange || recipient !== undefined || currency !== undefined) && (
        <ChipScroller>
          {recipient !== undefined && (
            <RemovableChip
              label={recipient ?? t('insights.noRecipient')}
              onRemove={() => updateFilter({ recipient: undefined })}
            />
          )}
          {isCustomRange && <RemovableChip label={formatRange(range)} onRemove={() => selectRange('all')} />}
          {currency !== undefined && (
            <RemovableChip label={currency} onRemove={() => updateFilter({ currency: undefined })} />
          )}
        </ChipScroller>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER } });
