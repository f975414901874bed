import { createDecipheriv, createHash, pbkdf2Sync, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { decryptBackup, encryptBackup } from '@/backup/archive';

import { TEST_BACKUP_PASSWORD as PASSWORD } from '../../dev/credentials';
import { nodeCryptoProvider } from '../../scripts/node/nodeCryptoProvider';
import contents from '../fixtures/backup-v1.json';
import { recordsArbitrary } from '../support/arbitraries';
import { buildRecord, buildSnapshot } from '../support/builders';

/** Runs one PBKDF2 iteration, so that a property can open thousands of files. */
const fastCrypto = {
  ...nodeCryptoProvider,
  deriveKey: async (password, salt) => pbkdf2Sync(password, salt, 1, 32, 'sha256'),
};

const MANIFEST = {
  appSchemaVersion: 1,
  exportedAt: contents.exportedAt,
  recordCount: 10,
  files: ['records.json', 'snapshots.json', 'settings.json'],
};

let archive: Uint8Array;
beforeAll(async () => {
  archive = await encryptBackup(contents, PASSWORD, fastCrypto);
});

function readHeader(archiveBytes: Uint8Array) {
  return JSON.parse(Buffer.from(unzipSync(archiveBytes)['header.json']).toString());
}

function computeChecksum({ formatVersion, iterationCount, salt, passwordVerifier }) {
  return createHash('sha256')
    .update(`${formatVersion}:${iterationCount}:${salt}:${passwordVerifier}`)
    .digest('hex');
}

function replaceHeader(changes) {
  const header = { ...readHeader(archive), ...changes };
  return zipSync({
    ...unzipSync(archive),
    'header.json': Buffer.from(JSON.stringify({ ...header, checksum: computeChecksum(header) })),
  });
}

async function replaceEntry(name: string, value: unknown) {
  const key = await fastCrypto.deriveKey(PASSWORD, Buffer.from(readHeader(archive).salt, 'hex'));
  return zipSync({
    ...unzipSync(archive),
    [name]: await fastCrypto.encryptBytes(key, Buffer.from(JSON.stringify(value)), Buffer.from(name)),
  });
}

function replaceFirstRecord(overrides) {
  return replaceEntry('records.json', [buildRecord(overrides), ...contents.records.slice(1)]);
}

/** Resolves to the contents, or to the error's code. */
function tryDecrypt(archiveBytes: Uint8Array, password = PASSWORD) {
  return decryptBackup(archiveBytes, password, fastCrypto).catch((error) => error.code);
}

test('the frozen version 1 file still opens', async () => {
  expect(
    await decryptBackup(readFileSync('test/fixtures/backup-v1.zip'), PASSWORD, nodeCryptoProvider),
  ).toEqual(contents);
});

test('a reader that follows docs/backup-format.md opens a new file', async () => {
  const newArchive = await encryptBackup(contents, PASSWORD, nodeCryptoProvider);
  const sealedBytes = unzipSync(newArchive)['manifest.json'];
  const key = pbkdf2Sync(PASSWORD, Buffer.from(readHeader(newArchive).salt, 'hex'), 600_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, sealedBytes.subarray(0, 12))
    .setAAD(Buffer.from('manifest.json'))
    .setAuthTag(sealedBytes.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(sealedBytes.subarray(12, -16)), decipher.final()]);
  expect(JSON.parse(plaintext.toString())).toEqual(MANIFEST);
});

test('any records round-trip under any password', async () => {
  await fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      fc.string({ unit: 'grapheme', minLength: 6 }),
      async (records, password) => {
        const original = { ...contents, records };
        expect(await tryDecrypt(await encryptBackup(original, password, fastCrypto), password)).toEqual(
          original,
        );
      },
    ),
  );
});

test('any changed byte gives the original contents or invalidBackup', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(archive.length - 1)),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        const damagedArchive = archive.slice();
        damagedArchive[index] ^= mask;
        expect([contents, 'invalidBackup']).toContainEqual(await tryDecrypt(damagedArchive));
      },
    ),
    { numRuns: 2000 },
  );
});

test('any truncation gives the original contents or invalidBackup', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), async (length) => {
      expect([contents, 'invalidBackup']).toContainEqual(await tryDecrypt(archive.slice(0, length)));
    }),
  );
});

test('the file shows none of the records’ text', () => {
  expect(Buffer.from(archive).includes('Orphanage')).toBe(false);
});

test('each file has its own salt', async () => {
  expect(readHeader(await encryptBackup(contents, PASSWORD, fastCrypto)).salt).not.toBe(
    readHeader(archive).salt,
  );
});

test('a wrong password gives incorrectPassword', async () => {
  expect(await tryDecrypt(archive, 'abc124')).toBe('incorrectPassword');
});

test('a password opens the file whether its accents are composed or decomposed', async () => {
  expect(
    await tryDecrypt(await encryptBackup(contents, 'caf\u00e9 noir', fastCrypto), 'cafe\u0301 noir'),
  ).toEqual(contents);
});

test('a backup that was unzipped and zipped again on a Mac opens', async () => {
  const entries = unzipSync(archive);
  expect(
    await tryDecrypt(
      zipSync({ backup: entries, __MACOSX: { backup: { '._header.json': new Uint8Array(9) } } }),
    ),
  ).toEqual(contents);
});

test.each([
  ['a photo', () => readFileSync('assets/icons/splash.png')],
  ['another app’s zip', () => zipSync({ 'manifest.json': Buffer.from('{}') })],
  [
    'a missing manifest',
    () => zipSync(unzipSync(archive, { filter: ({ name }) => name !== 'manifest.json' })),
  ],
  [
    'swapped entries',
    () => zipSync({ ...unzipSync(archive), 'records.json': unzipSync(archive)['snapshots.json'] }),
  ],
  ['an iterationCount over 2,000,000', () => replaceHeader({ iterationCount: 2_000_001 })],
  ['a wrong recordCount', () => replaceEntry('manifest.json', { ...MANIFEST, recordCount: 9 })],
  ['an invalid record', () => replaceFirstRecord({ amount: 1_000_000_000_000_01 })],
  [
    'a payment in another currency',
    () =>
      replaceFirstRecord({ category: 'zakat', currency: 'USD', calcSnapshotId: contents.snapshots[0].id }),
  ],
  ['a duplicate id', () => replaceFirstRecord({ id: contents.records[1].id })],
  [
    'a dangling snapshot id',
    () => replaceFirstRecord({ category: 'zakat', calcSnapshotId: buildSnapshot().id }),
  ],
])('%s gives invalidBackup', async (_title, createArchive) => {
  expect(await tryDecrypt(await createArchive())).toBe('invalidBackup');
});

test.each([
  ['a date after today', { date: '2999-01-01' }],
  ['100 emoji as its recipient', { recipient: '🌙'.repeat(100) }],
])('a record with %s is accepted', async (_title, overrides) => {
  expect((await tryDecrypt(await replaceFirstRecord(overrides))).records[0]).toMatchObject(overrides);
});

test.each([
  ['formatVersion', () => replaceHeader({ formatVersion: 2 })],
  ['appSchemaVersion', () => replaceEntry('manifest.json', { appSchemaVersion: 2 })],
])('a newer %s gives newerVersion', async (_title, createArchive) => {
  expect(await tryDecrypt(await createArchive())).toBe('newerVersion');
});

test('a file over 128 MB gives tooLarge', async () => {
  expect(await tryDecrypt(new Uint8Array(128 * 1024 * 1024 + 1))).toBe('tooLarge');
});

test('an entry that would inflate beyond 128 MB gives tooLarge', async () => {
  const deflatedArchive = Buffer.from(zipSync({ 'records.json': randomBytes(200_000) }));
  const originalSizeOffset = deflatedArchive.indexOf('PK\x01\x02') + 24;
  deflatedArchive.writeUInt32LE(128 * 1024 * 1024 + 1, originalSizeOffset);
  expect(await tryDecrypt(deflatedArchive)).toBe('tooLarge');
});

test('export refuses contents that restore would refuse', async () => {
  await expect(encryptBackup({ ...contents, snapshots: [] }, PASSWORD, fastCrypto)).rejects.toThrow(
    'Not a valid backup',
  );
});
