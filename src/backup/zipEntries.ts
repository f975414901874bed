import { unzipSync, zipSync, type UnzipFileInfo, type Unzipped } from 'fflate';

import { BYTES_PER_MEGABYTE } from '@/domain/bytes';

import { BackupError } from './backupError';

export const MAX_BACKUP_MEGABYTES = 128;

/** Bounds the walk through a damaged central directory, which can declare billions of entries. */
const MAX_ENTRY_COUNT = 1000;

export const DATA_ENTRY_NAMES = ['records.json', 'snapshots.json', 'settings.json'] as const;
const ENTRY_NAMES = ['header.json', 'manifest.json', ...DATA_ENTRY_NAMES] as const;

export type EntryName = (typeof ENTRY_NAMES)[number];
export type ZipEntries = Record<EntryName, Uint8Array>;

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_BACKUP_MEGABYTES} MB`);
  }
}

/** A backup that was zipped again on a computer has a directory prefix. */
function isPathOf(entryName: EntryName, path: string): boolean {
  return path.split(/[\\/]/).pop() === entryName;
}

function extractKnownFiles(archiveBytes: Uint8Array): Unzipped {
  let entryCount = 0;
  let extractedSize = 0;

  function shouldExtract({ name, compression, size, originalSize }: UnzipFileInfo): boolean {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) throw new Error(`entryCount exceeds ${MAX_ENTRY_COUNT}`);
    if (!ENTRY_NAMES.some((entryName) => isPathOf(entryName, name))) return false;
    if (compression === 0 && size !== originalSize) throw new Error('A stored entry declares two sizes');
    extractedSize += originalSize;
    assertBackupSize(extractedSize);
    return true;
  }

  try {
    return unzipSync(archiveBytes, { filter: shouldExtract });
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('invalidBackup', String(error));
  }
}

export function readZipEntries(archiveBytes: Uint8Array): ZipEntries {
  assertBackupSize(archiveBytes.length);
  const files = Object.entries(extractKnownFiles(archiveBytes));
  const entries = ENTRY_NAMES.map((entryName) => {
    const matches = files.filter(([path]) => isPathOf(entryName, path)).map(([, bytes]) => bytes);
    if (matches.length !== 1) {
      throw new BackupError('invalidBackup', `expected 1 entry named ${entryName}, found ${matches.length}`);
    }
    return [entryName, matches[0]];
  });
  return Object.fromEntries(entries) as ZipEntries;
}

/** Entries are stored, because ciphertext does not compress. */
export function writeZipEntries(entries: ZipEntries): Uint8Array {
  // fflate throws if the modification time is before 1980, as it is on a phone whose clock was reset.
  const archiveBytes = zipSync(entries, { level: 0, mtime: '2000-01-01T12:00:00' });
  assertBackupSize(archiveBytes.length);
  return archiveBytes;
}
