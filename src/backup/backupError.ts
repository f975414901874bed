export type BackupErrorCode = 'invalidBackup' | 'incorrectPassword' | 'newerVersion' | 'tooLarge';

const SUMMARIES: Record<BackupErrorCode, string> = {
  invalidBackup: 'Not a valid backup',
  incorrectPassword: 'Incorrect password',
  newerVersion: 'Backup from a newer version',
  tooLarge: 'Backup too large',
};

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  /** `detail` names fields and sizes only, never the user's amounts or text. */
  constructor(code: BackupErrorCode, detail: string) {
    super(`${SUMMARIES[code]}: ${detail}`);
    this.code = code;
  }
}
