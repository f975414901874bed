import { listAllRecords } from '@/db/recordsRepository';
import { readSettings } from '@/db/settingsRepository';
import { listSnapshots } from '@/db/snapshotsRepository';
import { formatFileTimestamp } from '@/domain/dates';
import type { Preferences } from '@/domain/preferences';
import type { OutputFile } from '@/platform/fileSystem';
import type { Services } from '@/platform/services';

import { encryptBackup } from './archive';
import type { BackupContents } from './contents';

export const MIN_PASSWORD_LENGTH = 6;

export const EXPORT_STAGES = ['reading', 'encrypting'] as const;
export type ExportStage = (typeof EXPORT_STAGES)[number];

export type BackupFile = OutputFile & { exportedAt: string; recordCount: number };

type ExportOptions = {
  password: string;
  preferences: Preferences;
  onStage: (stage: ExportStage) => Promise<void>;
};

/** Builds the encrypted file in memory. Nothing is written to disk. */
export async function createBackupFile(
  { database, cryptoProvider }: Pick<Services, 'database' | 'cryptoProvider'>,
  { password, preferences, onStage }: ExportOptions,
): Promise<BackupFile> {
  await onStage('reading');
  const contents = await database.runTransaction<BackupContents>(async (connection) => ({
    exportedAt: new Date().toISOString(),
    records: await listAllRecords(connection),
    snapshots: await listSnapshots(connection),
    settings: { ...(await readSettings(connection)), ...preferences },
  }));

  await onStage('encrypting');
  return {
    name: `semai-backup-${formatFileTimestamp(contents.exportedAt)}.zip`,
    mimeType: 'application/zip',
    bytes: await encryptBackup(contents, password, cryptoProvider),
    exportedAt: contents.exportedAt,
    recordCount: contents.records.length,
  };
}
