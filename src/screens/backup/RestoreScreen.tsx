import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupContents } from '@/backup/contents';
import { pickBackup, type PickedBackup } from '@/backup/restoreBackup';
import { RestoreDoneStep } from '@/components/backup/RestoreDoneStep';
import { RestorePasswordStep } from '@/components/backup/RestorePasswordStep';
import { RestorePreviewStep } from '@/components/backup/RestorePreviewStep';
import { FileErrorNotice } from '@/components/files/FileErrorNotice';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { useAction } from '@/hooks/useAction';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import { useServices } from '@/state/services';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [backup, setBackup] = useState<PickedBackup | null>(null);
  const [contents, setContents] = useState<BackupContents | null>(null);
  const [isRestored, setIsRestored] = useState(false);
  const pickAction = useAction(async () => setBackup(await pickBackup(services)));
  // Android's file picker puts the app in the background, so the lock can engage in the middle of this flow.
  useUnsavedWork(!isRestored);

  if (contents && isRestored) return <RestoreDoneStep recordCount={contents.records.length} />;
  if (backup && contents)
    return (
      <RestorePreviewStep
        fileName={backup.fileName}
        contents={contents}
        onRestored={() => setIsRestored(true)}
      />
    );
  if (backup)
    return (
      <RestorePasswordStep backup={backup} onDecrypted={setContents} onChangeFile={() => setBackup(null)} />
    );

  const footer = (
    <>
      <FileErrorNotice error={pickAction.error} />
      <Button
        icon="folder-open"
        label={t('common.chooseFile')}
        isBusy={pickAction.isPending}
        onPress={pickAction.run}
      />
    </>
  );

  return (
    <StackPage title={t('restore.title')} footer={footer}>
      <Hero
        icon="settings-backup-restore"
        tone="accent"
        title={t('restore.heading')}
        message={t('restore.message')}
      />
      <Notice icon="visibility" tone="accent" text={t('restore.previewNote')} />
    </StackPage>
  );
}
