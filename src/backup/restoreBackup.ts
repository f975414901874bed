import * as v from 'valibot';

import { deleteHistory } from '@/db/backupRepository';
import { insertRecords } from '@/db/recordsRepository';
import { readSettings, writeSettings } from '@/db/settingsRepository';
import { upsertSnapshots } from '@/db/snapshotsRepository';
import { preferencesSchema, type Preferences } from '@/domain/preferences';
import { portableSettingsSchema, type Settings } from '@/domain/settings';
import type { Services } from '@/platform/services';
import type { Database } from '@/platform/sqlite';

import { openArchive, type BackupArchive } from './archive';
import type { BackupContents } from './contents';
import { assertBackupSize } from './zipEntries';

export type PickedBackup = { fileName: string; archive: BackupArchive };

/** Resolves to null on cancellation. The file is judged by its content, not by its name or type. */
export async function pickBackup({
  fileSystem,
  cryptoProvider,
}: Pick<Services, 'fileSystem' | 'cryptoProvider'>): Promise<PickedBackup | null> {
  const file = await fileSystem.pickFile();
  if (!file) return null;
  assertBackupSize(file.size);
  return { fileName: file.name, archive: await openArchive(await file.readBytes(), cryptoProvider) };
}

/**
 * Replaces the stored data in one transaction, and leaves the lock settings unchanged.
 * Returns the new settings, and the preferences for the caller to apply.
 */
export function restoreBackup(
  database: Database,
  contents: BackupContents,
): Promise<{ settings: Settings; preferences: Preferences }> {
  return database.runTransaction(async (connection) => {
    await deleteHistory(connection);
    await upsertSnapshots(connection, contents.snapshots);
    await insertRecords(connection, contents.records);
    await writeSettings(connection, {
      ...v.parse(portableSettingsSchema, contents.settings),
      lastBackupAt: contents.exportedAt,
    });
    return {
      settings: await readSettings(connection),
      preferences: v.parse(preferencesSchema, contents.settings),
    };
  });
}
