import type { ReactNode } from 'react';

import { isIsoDate, MIN_DATE } from '@/domain/dates';
import type { DatePickerProps } from '@/platform/DatePicker';
import { TEXT_VARIANTS } from '@/theme/typography';

export function BrowserDatePicker({
  label,
  value,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactNode {
  const { fontFamily, fontSize } = TEXT_VARIANTS.item;
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={MIN_DATE}
      max={maximumDate}
      onChange={(event) => isIsoDate(event.target.value) && onChange(event.target.value)}
      style={{
        colorScheme,
        fontFamily,
        fontSize,
        padding: 14,
        borderRadius: 14,
        border: `1px solid ${accentColor}`,
      }}
    />
  );
}
