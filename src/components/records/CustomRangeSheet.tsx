import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import type { DateRange } from '@/domain/dates';
import { getPeriodRange } from '@/domain/periods';
import { useCurrentDate } from '@/state/currentDateStore';
import { updateFilter, useRecordListStore } from '@/state/recordListStore';
import { closeSheet } from '@/state/sheetStore';

export function CustomRangeSheet(): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const appliedRange = useRecordListStore((list) => list.filter.range);
  const initialRange =
    typeof appliedRange === 'string'
      ? { ...getPeriodRange('month', currentDate), end: currentDate }
      : appliedRange;
  const [range, setRange] = useState<DateRange>(initialRange);
  const maximumDate = initialRange.end > currentDate ? initialRange.end : currentDate;
  const isReversed = range.end < range.start;

  function applyRange(): void {
    updateFilter({ range });
    closeSheet();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
      <Button label={t('filters.apply')} disabled={isReversed} onPress={applyRange} />
    </ButtonRow>
  );

  return (
    <Sheet title={t('filters.customTitle')} footer={footer}>
      <DateField
        label={t('filters.startDate')}
        value={range.start}
        maximumDate={maximumDate}
        onChange={(start) => setRange({ ...range, start })}
      />
      <DateField
        label={t('filters.endDate')}
        hint={t('filters.inclusiveHint')}
        error={isReversed ? t('filters.reversedRange') : undefined}
        value={range.end}
        maximumDate={maximumDate}
        onChange={(end) => setRange({ ...range, end })}
      />
    </Sheet>
  );
}
