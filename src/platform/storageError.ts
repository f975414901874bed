/** expo-sqlite and expo-file-system report a full disk only in the error message. */
export function isStorageFullError(error: unknown): boolean {
  return /database or disk is full|no space left|enough space|out of space/i.test(String(error));
}
