import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { formatHijriDate, HIJRI_DAY_OFFSETS, toHijriDate } from '@/domain/hijri';
import { LANGUAGES } from '@/domain/language';
import { THEME_MODES } from '@/domain/preferences';
import { useFormat } from '@/hooks/useFormat';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useCurrentDate } from '@/state/currentDateStore';
import { usePreferencesStore } from '@/state/preferencesStore';
import { useSettingsStore } from '@/state/settingsStore';

import { ChoiceRow } from './ChoiceRow';

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { currency, hijriDayOffset } = useSettingsStore();
  const navigation = useNavigation();
  const themeMode = usePreferencesStore((preferences) => preferences.themeMode);
  const currentDate = useCurrentDate();
  const updatePreferences = useUpdatePreferences();
  const updateSettings = useUpdateSettings();

  const offsetOptions = HIJRI_DAY_OFFSETS.map((value) => ({
    value,
    label:
      value === 0
        ? t('settings.noOffset')
        : t('settings.dayOffset', { sign: value > 0 ? '+' : '−', count: Math.abs(value) }),
    subtitle: t('common.todayDate', { date: formatHijriDate(toHijriDate(currentDate, value), language) }),
  }));

  return (
    <ListGroup title={t('settings.general')}>
      <ChoiceRow
        icon="translate"
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={language}
        onChange={(value) => updatePreferences({ language: value })}
      />
      <ListRow
        icon="payments"
        title={t('settings.currency')}
        value={currency}
        onPress={() => navigation.navigate('Currency')}
      />
      <ChoiceRow
        icon="contrast"
        label={t('settings.theme')}
        options={THEME_MODES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={themeMode}
        onChange={(value) => updatePreferences({ themeMode: value })}
      />
      <ChoiceRow
        icon="nightlight"
        label={t('settings.hijriDate')}
        hint={t('settings.hijriHint')}
        options={offsetOptions}
        value={hijriDayOffset}
        onChange={(value) => updateSettings({ hijriDayOffset: value })}
      />
    </ListGroup>
  );
}
