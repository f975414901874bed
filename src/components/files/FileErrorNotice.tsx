import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError } from '@/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '@/backup/zipEntries';
import { ErrorNotice } from '@/components/ui/Notice';
import { isStorageFullError } from '@/platform/storageError';

/** Explains the failure of an export, an import or a restore. */
export function FileErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  if (error instanceof BackupError)
    return <ErrorNotice text={t(`fileErrors.${error.code}`, { maxMegabytes: MAX_BACKUP_MEGABYTES })} />;
  return (
    <ErrorNotice text={isStorageFullError(error) ? t('fileErrors.storageFull') : t('fileErrors.unknown')} />
  );
}
