import * as v from 'valibot';

import { timestampSchema } from '@/domain/dates';
import { preferencesSchema } from '@/domain/preferences';
import { givingRecordSchema } from '@/domain/record';
import { portableSettingsSchema } from '@/domain/settings';
import { calcSnapshotSchema } from '@/domain/zakat/snapshot';

import { BackupError } from './backupError';
import { validateValue } from './validation';

const backupContentsSchema = v.object({
  exportedAt: timestampSchema,
  records: v.array(givingRecordSchema),
  snapshots: v.array(calcSnapshotSchema),
  settings: v.object({ ...portableSettingsSchema.entries, ...preferencesSchema.entries }),
});

export type BackupContents = v.InferOutput<typeof backupContentsSchema>;

function hasDuplicateId(rows: { id: string }[]): boolean {
  return new Set(rows.map((row) => row.id)).size !== rows.length;
}

/** Validates every row and link. The result omits all unknown fields, and so the lock settings too. */
export function validateContents(value: unknown): BackupContents {
  const contents = validateValue(backupContentsSchema, value, 'contents');
  if (hasDuplicateId(contents.records) || hasDuplicateId(contents.snapshots)) {
    throw new BackupError('invalidBackup', 'records or snapshots contain a duplicate id');
  }

  const currencyBySnapshotId = new Map(contents.snapshots.map(({ id, currency }) => [id, currency]));
  const unlinkedIndex = contents.records.findIndex(
    ({ calcSnapshotId, currency }) =>
      calcSnapshotId !== null && currencyBySnapshotId.get(calcSnapshotId) !== currency,
  );
  if (unlinkedIndex !== -1) {
    throw new BackupError(
      'invalidBackup',
      `records.${unlinkedIndex}.calcSnapshotId names no snapshot in its currency`,
    );
  }
  return contents;
}
