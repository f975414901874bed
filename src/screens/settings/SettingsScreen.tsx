import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRow } from '@/components/settings/BackupRow';
import { ContactRow } from '@/components/settings/ContactRow';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { LockRow } from '@/components/settings/LockRow';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Header, TabPage } from '@/components/ui/Page';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabPage header={<Header title={t('tabs.Settings')} />}>
      <GeneralSettings />
      <ListGroup title={t('settings.privacy')}>
        <LockRow />
      </ListGroup>
      <ListGroup title={t('settings.yourData')}>
        <BackupRow />
        <ListRow
          icon="settings-backup-restore"
          title={t('restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="table-view"
          title={t('csvExport.title')}
          onPress={() => navigation.navigate('CsvExport')}
        />
        <ListRow
          icon="upload-file"
          title={t('csvImport.title')}
          onPress={() => navigation.navigate('CsvImport')}
        />
        <ListRow
          icon="delete-forever"
          tone="danger"
          title={t('reset.title')}
          onPress={() => navigation.navigate('Reset')}
        />
      </ListGroup>
      <ListGroup title={t('common.appName')}>
        <ListRow icon="info" title={t('about.title')} onPress={() => navigation.navigate('About')} />
        <ContactRow />
      </ListGroup>
    </TabPage>
  );
}
