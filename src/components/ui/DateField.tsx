import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatHijriDayMonth, toHijriDate } from '@/domain/hijri';
import { useAppStateChange } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentDate } from '@/state/currentDateStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';
import { useAppColorScheme, useColors } from '@/theme/theme';

import { Field, useInputFrameStyles, type FieldProps } from './Field';
import { Row } from './Flex';
import { Pressable } from './Pressable';
import { Text } from './Text';

type DateFieldProps = FieldProps & {
  value: string;
  maximumDate: string;
  onChange: (isoDate: string) => void;
};

export function DateField({ value, maximumDate, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { language, formatDate } = useFormat();
  const styles = useInputFrameStyles();
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const dayOffset = useSettingsStore((settings) => settings.hijriDayOffset);
  const isToday = value === useCurrentDate();
  const [isOpen, setIsOpen] = useState(false);

  // Android's picker is a system dialog, which would stay above the lock screen.
  useAppStateChange((appState) => {
    if (appState === 'background') setIsOpen(false);
  });

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const date = formatDate(value, 'long');
  const dateText = isToday ? t('common.todayDate', { date }) : date;
  const hijriText = formatHijriDayMonth(toHijriDate(value, dayOffset), language);
  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={[fieldProps.label, dateText, hijriText].join(', ')}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.frame, isOpen && styles.focused, fieldProps.error !== undefined && styles.invalid]}
      >
        <Row flex={1} justify="space-between" wraps>
          <Text variant="item">{dateText}</Text>
          <Text variant="caption" color="secondary">
            {hijriText}
          </Text>
        </Row>
      </Pressable>
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value}
          maximumDate={maximumDate}
          language={language}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
