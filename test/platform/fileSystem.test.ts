import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { nativeFileSystem } from '@/platform/fileSystem';
import { nativePdfPrinter } from '@/platform/pdfPrinter';

import { storedFiles } from '../support/fakeExpoFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../support/fakeExpoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const OUTPUT_FILE = {
  name: 'backup.zip',
  mimeType: 'application/zip',
  bytes: Uint8Array.of(1, 2, 3),
} as const;

beforeEach(() => {
  storedFiles.clear();
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory('downloads'));
});

test('a cancelled file picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeFileSystem.pickFile()).toBeNull();
});

test('a picked file has a size although its provider gave none', async () => {
  storedFiles.set('cache/DocumentPicker/1', OUTPUT_FILE.bytes);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'backup', uri: 'cache/DocumentPicker/1' }] });
  expect(await nativeFileSystem.pickFile()).toMatchObject({ name: 'backup', size: 3 });
});

describe('saving to the device', () => {
  test('writes the file to the picked directory', async () => {
    expect(await nativeFileSystem.saveToDevice(OUTPUT_FILE)).toBe('saved');
    expect(storedFiles.get('downloads/backup.zip')).toEqual(OUTPUT_FILE.bytes);
  });

  test.each(['The file picker was cancelled by the user', 'File picking was cancelled by the user'])(
    'takes "%s" as a cancellation',
    async (message) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error(message));
      expect(await nativeFileSystem.saveToDevice(OUTPUT_FILE)).toBe('cancelled');
    },
  );

  test('passes any other picker error on', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity'));
    await expect(nativeFileSystem.saveToDevice(OUTPUT_FILE)).rejects.toThrow('No activity');
  });

  test.each([[[1, 2]], [[1, 2, 9]]])(
    'rejects and removes a file that reads back as %j',
    async (storedBytes) => {
      jest.spyOn(File.prototype, 'bytes').mockResolvedValueOnce(Uint8Array.from(storedBytes));
      await expect(nativeFileSystem.saveToDevice(OUTPUT_FILE)).rejects.toThrow('differ');
      expect(storedFiles.size).toBe(0);
    },
  );
});

test('a cache file that was written short is not handed out', async () => {
  jest.spyOn(File.prototype, 'bytes').mockResolvedValueOnce(Uint8Array.of(1));
  await expect(nativeFileSystem.writeCacheFile(OUTPUT_FILE)).rejects.toThrow('differ');
});

test('clearing the cache removes exported, picked and printed files, and no others', async () => {
  await nativeFileSystem.writeCacheFile(OUTPUT_FILE);
  for (const uri of ['cache/DocumentPicker/1', 'cache/Print/1.pdf', 'cache/font.ttf'])
    storedFiles.set(uri, OUTPUT_FILE.bytes);
  await nativeFileSystem.clearCache();
  expect([...storedFiles.keys()]).toEqual(['cache/font.ttf']);
});

test('a printed PDF moves to a cache file with the given name', async () => {
  storedFiles.set('cache/Print/1.pdf', OUTPUT_FILE.bytes);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/Print/1.pdf', numberOfPages: 1 });
  expect(await nativePdfPrinter.printToCacheFile('<p></p>', 'statement.pdf')).toBe(
    'cache/Exports/statement.pdf',
  );
  expect([...storedFiles]).toEqual([['cache/Exports/statement.pdf', OUTPUT_FILE.bytes]]);
});
