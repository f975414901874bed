import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/List';
import { usePendingChanges } from '@/hooks/queries/pendingChanges';
import { useFormat } from '@/hooks/useFormat';
import { useSettingsStore } from '@/state/settingsStore';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  const count = usePendingChanges()?.count;

  function getStatusText(): string {
    if (lastBackupAt === null) return t('backup.never');
    const lastBackup = t('backup.last', { date: formatDate(lastBackupAt, 'medium') });
    if (count === undefined) return lastBackup;
    return `${lastBackup}\n${count === 0 ? t('backup.upToDate') : t('backup.changedSince', { count })}`;
  }

  return (
    <ListRow
      icon="save-alt"
      title={t('backup.title')}
      subtitle={getStatusText()}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
