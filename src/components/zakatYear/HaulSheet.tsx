import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChipGroup } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import {
  createHaulFromHijriDay,
  createHaulFromNisabDate,
  getHaulDate,
  getNextHaulYear,
  MAX_HIJRI_DAY,
  type Haul,
} from '@/domain/haul';
import { formatHijriDate, HIJRI_MONTH_NAMES, toHijriDate } from '@/domain/hijri';
import { useRangeField } from '@/hooks/calculators/useNumberField';
import { useFormat } from '@/hooks/useFormat';
import { useSheetDiscardGuard } from '@/hooks/useUnsavedWork';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useCurrentDate } from '@/state/currentDateStore';
import { useSettingsStore } from '@/state/settingsStore';
import { closeSheet } from '@/state/sheetStore';

const INPUT_METHODS = ['hijriDay', 'nisabDate'] as const;

export function HaulSheet(): ReactNode {
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();
  const { haul: storedHaul, hijriDayOffset } = useSettingsStore();
  const currentDate = useCurrentDate();
  const updateSettings = useUpdateSettings();

  const initialDate = storedHaul ?? toHijriDate(currentDate, hijriDayOffset);
  const [method, setMethod] = useState<(typeof INPUT_METHODS)[number]>('hijriDay');
  const [month, setMonth] = useState(initialDate.month);
  const day = useRangeField({ fractionDigits: 0, maxValue: MAX_HIJRI_DAY, initialValue: initialDate.day });
  const [nisabDate, setNisabDate] = useState(currentDate);
  const isDirty = day.isDirty || month !== initialDate.month || nisabDate !== currentDate;
  const requestLeave = useSheetDiscardGuard(isDirty);

  const isValid = method === 'nisabDate' || day.error === undefined;
  const haul =
    method === 'hijriDay'
      ? createHaulFromHijriDay({ month, day: Number(day.value) }, currentDate, hijriDayOffset)
      : createHaulFromNisabDate(nisabDate, hijriDayOffset);
  const nextHaulDate = getHaulDate(haul, getNextHaulYear(haul, currentDate, hijriDayOffset), hijriDayOffset);
  const preview = t('haul.preview', {
    hijriDate: formatHijriDate(toHijriDate(nextHaulDate, hijriDayOffset), language),
    date: formatDate(nextHaulDate, 'long'),
  });

  async function saveHaul(newHaul: Haul | null): Promise<void> {
    if (await updateSettings({ haul: newHaul, haulReminderDismissedOn: null })) closeSheet();
  }

  const footer = (
    <ButtonRow>
      {storedHaul && <Button variant="secondary" label={t('haul.remove')} onPress={() => saveHaul(null)} />}
      <Button label={t('common.save')} disabled={!isValid} onPress={() => saveHaul(haul)} />
    </ButtonRow>
  );

  return (
    <Sheet isFullHeight title={t('haul.title')} footer={footer} onClose={() => requestLeave(closeSheet)}>
      <SegmentedControl
        label={t('haul.method')}
        options={INPUT_METHODS.map((value) => ({ value, label: t(`haul.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'hijriDay' ? (
        <>
          <TextField
            label={t('haul.day')}
            hint={t('haul.shortMonthHint')}
            error={day.error}
            inputMode="numeric"
            selectTextOnFocus
            value={day.text}
            onChangeText={day.setText}
          />
          <Field label={t('haul.month')}>
            <ChipGroup
              isGrid
              label={t('haul.month')}
              options={HIJRI_MONTH_NAMES[language].map((label, index) => ({ value: index + 1, label }))}
              value={month}
              onChange={setMonth}
            />
          </Field>
        </>
      ) : (
        <DateField
          label={t('haul.nisabDate')}
          hint={t('haul.nisabDateHint')}
          value={nisabDate}
          maximumDate={currentDate}
          onChange={setNisabDate}
        />
      )}
      {isValid && <Notice icon="event-repeat" tone="zakat" text={preview} />}
    </Sheet>
  );
}
