import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import { encodeUtf8 } from '@/domain/bytes';
import type { CryptoProvider } from '@/platform/cryptoProvider';

import { BackupError } from './backupError';
import { parseJsonEntry, positiveIntegerSchema, validateValue } from './validation';

const FORMAT = 'semai-backup';
const FORMAT_VERSION = 1;
const ITERATION_COUNT = 600_000;
const MAX_ITERATION_COUNT = 2_000_000;
const SALT_LENGTH = 16;
const VERIFIER_ADDITIONAL_DATA = 'passwordVerifier';

const hexSchema = v.pipe(v.string(), v.regex(/^([0-9a-f]{2}){16,256}$/));

const headerSchema = v.object({
  format: v.literal(FORMAT),
  formatVersion: positiveIntegerSchema,
  iterationCount: positiveIntegerSchema,
  salt: hexSchema,
  passwordVerifier: hexSchema,
  checksum: hexSchema,
});

export type BackupHeader = v.InferOutput<typeof headerSchema>;

async function computeChecksum(
  { formatVersion, iterationCount, salt, passwordVerifier }: Omit<BackupHeader, 'format' | 'checksum'>,
  cryptoProvider: CryptoProvider,
): Promise<string> {
  const text = `${formatVersion}:${iterationCount}:${salt}:${passwordVerifier}`;
  return bytesToHex(await cryptoProvider.hashSha256(encodeUtf8(text)));
}

function deriveBackupKey(
  { salt, iterationCount }: Pick<BackupHeader, 'salt' | 'iterationCount'>,
  password: string,
  cryptoProvider: CryptoProvider,
): Promise<Uint8Array> {
  return cryptoProvider.deriveKey(encodeUtf8(password.normalize('NFKC')), hexToBytes(salt), iterationCount);
}

export async function createHeader(
  password: string,
  cryptoProvider: CryptoProvider,
): Promise<{ header: BackupHeader; key: Uint8Array }> {
  const keyParameters = {
    iterationCount: ITERATION_COUNT,
    salt: bytesToHex(cryptoProvider.getRandomBytes(SALT_LENGTH)),
  };
  const key = await deriveBackupKey(keyParameters, password, cryptoProvider);
  const verifier = await cryptoProvider.encryptBytes(
    key,
    new Uint8Array(),
    encodeUtf8(VERIFIER_ADDITIONAL_DATA),
  );
  const fields = { formatVersion: FORMAT_VERSION, ...keyParameters, passwordVerifier: bytesToHex(verifier) };
  return {
    key,
    header: { format: FORMAT, ...fields, checksum: await computeChecksum(fields, cryptoProvider) },
  };
}

/** The checksum is verified first, so that damage is never reported as a newer version or a wrong password. */
export async function parseHeader(bytes: Uint8Array, cryptoProvider: CryptoProvider): Promise<BackupHeader> {
  const header = validateValue(headerSchema, parseJsonEntry(bytes, 'header.json'), 'header.json');
  if (header.checksum !== (await computeChecksum(header, cryptoProvider))) {
    throw new BackupError('invalidBackup', 'header.json does not match its checksum');
  }
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `formatVersion ${header.formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  if (header.iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError(
      'invalidBackup',
      `iterationCount ${header.iterationCount} exceeds ${MAX_ITERATION_COUNT}`,
    );
  }
  return header;
}

export async function deriveVerifiedKey(
  header: BackupHeader,
  password: string,
  cryptoProvider: CryptoProvider,
): Promise<Uint8Array> {
  const key = await deriveBackupKey(header, password, cryptoProvider);
  try {
    await cryptoProvider.decryptBytes(
      key,
      hexToBytes(header.passwordVerifier),
      encodeUtf8(VERIFIER_ADDITIONAL_DATA),
    );
  } catch {
    throw new BackupError('incorrectPassword', 'passwordVerifier fails authentication');
  }
  return key;
}
