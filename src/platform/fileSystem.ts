import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** In bytes; known before the file is read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export type MimeType = 'application/zip' | 'application/pdf' | 'text/csv';
export type OutputFile = { name: string; mimeType: MimeType; bytes: Uint8Array };

export interface FileSystem {
  /** Lets the user pick a file of any type. Resolves to null on cancellation. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `file` to the cache, and returns its URI. Rejects unless it reads back whole. */
  writeCacheFile(file: OutputFile): Promise<string>;
  /** Writes `file` to a directory that the user picks, and rejects unless it reads back whole. */
  saveToDevice(file: OutputFile): Promise<'saved' | 'cancelled'>;
  /** Deletes every exported, printed and picked file from the cache. */
  clearCache(): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'Exports';

/** expo-document-picker and expo-print write to the last two. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

/** Creates an empty file in the cache, and replaces any file of that name. */
export function createCacheFile(name: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The error codes differ between Android and iOS; this part of the message does not.
    if (String(error).includes('cancelled by the user')) return null;
    throw error;
  }
}

/** On Android, a write to a nearly full disk can stop short without an error. */
async function writeVerifiedFile(file: File, bytes: Uint8Array): Promise<void> {
  file.write(bytes);
  const storedBytes = await file.bytes();
  if (storedBytes.length !== bytes.length || storedBytes.some((byte, index) => byte !== bytes[index])) {
    throw new Error(
      `The ${storedBytes.length} bytes read back differ from the ${bytes.length} bytes written`,
    );
  }
}

export const nativeFileSystem: FileSystem = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // asset.size is missing for some Android document providers.
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },

  async writeCacheFile({ name, bytes }) {
    const file = createCacheFile(name);
    await writeVerifiedFile(file, bytes);
    return file.uri;
  },

  async saveToDevice({ name, mimeType, bytes }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    // createFile never overwrites: Android picks another name, and iOS throws.
    const file = directory.createFile(name, mimeType);
    try {
      await writeVerifiedFile(file, bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
    return 'saved';
  },

  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
