import { showSystemDialog } from './standIns/SystemDialog';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 25;

/** Rejects if another page holds any file below `directory`. Aborting the stream leaves the file unchanged. */
async function assertUnlocked(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') await assertUnlocked(handle);
    else await (await handle.createWritable()).abort();
  }
}

/**
 * In a browser, one page at a time can hold the database, and expo-sqlite does not recover from a failed open.
 * After a reload, the previous page can hold it for a moment longer.
 */
export async function waitForStorage(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  for (let pollCount = 1; ; pollCount += 1) {
    try {
      return await assertUnlocked(rootDirectory);
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'NoModificationAllowedError')) return undefined;
      if (pollCount % MAX_POLL_COUNT === 0)
        await showSystemDialog('Database in use', 'Close the preview in the other tab.', ['Retry']);
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
