import type { OutputFile } from '@/platform/fileSystem';
import type { Services } from '@/platform/services';

export type Destination = 'shareSheet' | 'device';

/** The outcome of the share sheet is 'unknown', because it resolves in the same way when it is cancelled. */
export async function deliverFile(
  { fileSystem, sharing }: Pick<Services, 'fileSystem' | 'sharing'>,
  file: OutputFile,
  destination: Destination,
): Promise<'saved' | 'cancelled' | 'unknown'> {
  if (destination === 'device') return fileSystem.saveToDevice(file);
  // The receiving app may read the file after the sheet closes, so it stays in the cache until the next start.
  await sharing.shareFile(await fileSystem.writeCacheFile(file), file.mimeType);
  return 'unknown';
}
