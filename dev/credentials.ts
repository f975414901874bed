export const TEST_PIN = '135790';
/** An "L": down the left column, then along the bottom row. */
export const TEST_PATTERN = '03678';
/** Opens test/fixtures/backup-v1.zip. */
export const TEST_BACKUP_PASSWORD = 'abc123';
