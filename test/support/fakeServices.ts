import { pbkdf2Sync } from 'node:crypto';

import type { OutputFile } from '@/platform/fileSystem';
import type { Database } from '@/platform/sqlite';

import { nodeCryptoProvider } from '../../scripts/node/nodeCryptoProvider';

function createTextStore(initialText: string | null = null) {
  let storedText = initialText;
  return {
    readText: jest.fn(async () => storedText),
    writeText: jest.fn(async (text: string) => {
      storedText = text;
    }),
    deleteText: jest.fn(async () => {
      storedText = null;
    }),
  };
}

export function createPickedFile(content: Uint8Array | string, name = 'file') {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, readBytes: jest.fn(async () => bytes) };
}

function createFileSystem() {
  const cacheFiles = new Map<string, OutputFile>();
  return {
    cacheFiles,
    pickFile: jest.fn().mockResolvedValue(null),
    saveToDevice: jest.fn().mockResolvedValue('saved'),
    clearCache: async () => cacheFiles.clear(),
    async writeCacheFile(file: OutputFile) {
      cacheFiles.set(file.name, file);
      return file.name;
    },
  };
}

export function createFakeServices(database: Database) {
  return {
    database,
    preferences: createTextStore(),
    secureStore: createTextStore(),
    biometrics: {
      getSupport: jest.fn().mockResolvedValue({ type: 'fingerprint', isEnrolled: true }),
      authenticateUser: jest.fn().mockResolvedValue(false),
    },
    cryptoProvider: {
      ...nodeCryptoProvider,
      // Synchronous, because fake timers cannot wait for Node's thread pool.
      deriveKey: async (password, salt, iterationCount) =>
        pbkdf2Sync(password, salt, iterationCount, 32, 'sha256'),
    },
    fileSystem: createFileSystem(),
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    pdfPrinter: { printToCacheFile: jest.fn(async (_html: string, fileName: string) => fileName) },
    mailComposer: { composeMail: jest.fn().mockResolvedValue('opened') },
    screenCapture: { setProtection: jest.fn().mockResolvedValue(undefined) },
    snackbar: { showMessage: jest.fn(), dismissMessage: jest.fn() },
    getDeviceLocale: jest.fn().mockReturnValue({ languageCode: 'en', currencyCode: 'IDR' }),
  };
}
