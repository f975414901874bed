import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { MIN_DATE, toIsoDate } from '@/domain/dates';
import type { Language } from '@/domain/language';

/** A picker is open while it is mounted. All dates are ISO dates. */
export type DatePickerProps = {
  label: string;
  value: string;
  maximumDate: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (isoDate: string) => void;
  /** Asks the parent to unmount the picker. */
  onClose: () => void;
};

function toPickerDates({
  value,
  maximumDate,
}: DatePickerProps): Record<'value' | 'minimumDate' | 'maximumDate', Date> {
  return {
    value: dayjs(value).toDate(),
    minimumDate: dayjs(MIN_DATE).endOf('day').toDate(),
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
  };
}

// The library's Android component reopens its dialog on each render, which discards the user's selection.
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      onDismiss: props.onClose,
      onValueChange(_event, date) {
        props.onChange(toIsoDate(date));
        props.onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

// The inline calendar also reports each turn of its month and year wheels, so a change does not close it.
function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...toPickerDates(props)}
      mode="date"
      display="inline"
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(toIsoDate(date))}
    />
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
