import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/List';
import { countDaysBetween } from '@/domain/dates';
import type { Reminder } from '@/domain/reminders';
import { useReminder } from '@/hooks/queries/reminder';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useCurrentDate } from '@/state/currentDateStore';
import { ZAKAT_TYPE_ICONS } from '@/theme/icons';

const DISMISSAL_SETTINGS = {
  haul: 'haulReminderDismissedOn',
  fitr: 'fitrReminderDismissedOn',
  backup: 'backupReminderDismissedOn',
} as const;

export function ReminderCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const updateSettings = useUpdateSettings();
  const reminder = useReminder();

  function getHaulTitle(haulDate: string): string {
    const count = countDaysBetween(currentDate, haulDate);
    if (count > 0) return t('reminders.haulAhead', { count });
    return count === 0
      ? t('reminders.haulToday')
      : t('reminders.haulPassed', { date: formatDate(haulDate, 'dayMonth') });
  }

  function getRowProps(activeReminder: Reminder): ListRowProps {
    switch (activeReminder.type) {
      case 'haul':
        return {
          icon: 'event-repeat',
          tone: 'zakat',
          title: getHaulTitle(activeReminder.haulDate),
          onPress: () => navigation.navigate('MaalCalculator', { prefillsHoldings: true }),
        };
      case 'fitr':
        return {
          ...ZAKAT_TYPE_ICONS.fitr,
          title: t('reminders.fitrTitle'),
          onPress: () => navigation.navigate('FitrCalculator'),
        };
      case 'backup':
        return {
          icon: 'save-alt',
          tone: 'accent',
          title: t('reminders.backupTitle'),
          onPress: () => navigation.navigate('Backup'),
        };
    }
  }

  if (!reminder) return null;
  return (
    <Card style={styles.card}>
      <Column flex={1}>
        <ListRow
          {...getRowProps(reminder)}
          subtitle={t(`reminders.${reminder.type}Message`)}
          accessory={false}
        />
      </Column>
      <IconButton
        variant="plain"
        color="secondary"
        icon="close"
        label={t('reminders.dismiss')}
        onPress={() => updateSettings({ [DISMISSAL_SETTINGS[reminder.type]]: currentDate })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 2,
    paddingLeft: 14,
    paddingRight: 4,
  },
});
