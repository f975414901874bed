// The file format is specified in docs/backup-format.md.
import * as v from 'valibot';

import { encodeUtf8 } from '@/domain/bytes';
import type { CryptoProvider } from '@/platform/cryptoProvider';

import { BackupError } from './backupError';
import { validateContents, type BackupContents } from './contents';
import { createHeader, deriveVerifiedKey, parseHeader, type BackupHeader } from './header';
import { parseJsonEntry, positiveIntegerSchema, validateValue } from './validation';
import {
  DATA_ENTRY_NAMES,
  readZipEntries,
  writeZipEntries,
  type EntryName,
  type ZipEntries,
} from './zipEntries';

const APP_SCHEMA_VERSION = 1;

const versionSchema = v.object({ appSchemaVersion: positiveIntegerSchema });
const manifestSchema = v.object({
  ...versionSchema.entries,
  exportedAt: v.string(),
  recordCount: v.number(),
  files: v.array(v.string()),
});
type BackupManifest = v.InferOutput<typeof manifestSchema>;

/** A backup whose structure and header are valid, and whose entries are still encrypted. */
export type BackupArchive = { header: BackupHeader; entries: ZipEntries };

export async function encryptBackup(
  backupContents: BackupContents,
  password: string,
  cryptoProvider: CryptoProvider,
): Promise<Uint8Array> {
  const { exportedAt, records, snapshots, settings } = validateContents(backupContents);
  const manifest: BackupManifest = {
    appSchemaVersion: APP_SCHEMA_VERSION,
    exportedAt,
    recordCount: records.length,
    files: [...DATA_ENTRY_NAMES],
  };
  const { header, key } = await createHeader(password, cryptoProvider);
  const encryptEntry = (name: EntryName, value: unknown): Promise<Uint8Array> =>
    cryptoProvider.encryptBytes(key, encodeUtf8(JSON.stringify(value)), encodeUtf8(name));

  return writeZipEntries({
    'header.json': encodeUtf8(JSON.stringify(header)),
    'manifest.json': await encryptEntry('manifest.json', manifest),
    'records.json': await encryptEntry('records.json', records),
    'snapshots.json': await encryptEntry('snapshots.json', snapshots),
    'settings.json': await encryptEntry('settings.json', settings),
  });
}

/** Runs every check that needs no password. */
export async function openArchive(
  archiveBytes: Uint8Array,
  cryptoProvider: CryptoProvider,
): Promise<BackupArchive> {
  const entries = readZipEntries(archiveBytes);
  return { entries, header: await parseHeader(entries['header.json'], cryptoProvider) };
}

function parseManifest(value: unknown): BackupManifest {
  const { appSchemaVersion } = validateValue(versionSchema, value, 'manifest.json');
  if (appSchemaVersion > APP_SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `appSchemaVersion ${appSchemaVersion} exceeds ${APP_SCHEMA_VERSION}`,
    );
  }
  return validateValue(manifestSchema, value, 'manifest.json');
}

export async function decryptArchive(
  { header, entries }: BackupArchive,
  password: string,
  cryptoProvider: CryptoProvider,
): Promise<BackupContents> {
  const key = await deriveVerifiedKey(header, password, cryptoProvider);

  async function decryptEntry(name: EntryName): Promise<unknown> {
    const plaintext = await cryptoProvider.decryptBytes(key, entries[name], encodeUtf8(name)).catch(() => {
      throw new BackupError('invalidBackup', `${name} fails authentication`);
    });
    return parseJsonEntry(plaintext, name);
  }

  const manifest = parseManifest(await decryptEntry('manifest.json'));
  const contents = validateContents({
    exportedAt: manifest.exportedAt,
    records: await decryptEntry('records.json'),
    snapshots: await decryptEntry('snapshots.json'),
    settings: await decryptEntry('settings.json'),
  });
  if (contents.records.length !== manifest.recordCount) {
    throw new BackupError(
      'invalidBackup',
      `recordCount is ${manifest.recordCount}, found ${contents.records.length}`,
    );
  }
  return contents;
}

export async function decryptBackup(
  archiveBytes: Uint8Array,
  password: string,
  cryptoProvider: CryptoProvider,
): Promise<BackupContents> {
  return decryptArchive(await openArchive(archiveBytes, cryptoProvider), password, cryptoProvider);
}
