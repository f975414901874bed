import * as v from 'valibot';

import { decodeUtf8 } from '@/domain/bytes';

import { BackupError } from './backupError';

export const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export function parseJsonEntry(bytes: Uint8Array, entryName: string): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch {
    throw new BackupError('invalidBackup', `${entryName} is not UTF-8 JSON`);
  }
}

export function validateValue<Schema extends v.GenericSchema>(
  schema: Schema,
  value: unknown,
  name: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  throw new BackupError(
    'invalidBackup',
    `${name} fails validation at ${v.getDotPath(result.issues[0]) ?? 'its root'}`,
  );
}
