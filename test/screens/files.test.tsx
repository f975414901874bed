import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/db/settingsRepository';
import { listSnapshots } from '@/db/snapshotsRepository';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { TEST_BACKUP_PASSWORD, TEST_PIN } from '../../dev/credentials';
import { buildRecord, buildSnapshot } from '../support/builders';
import { settleApp } from '../support/device';
import { createPickedFile } from '../support/fakeServices';
import { relaunchApp, renderApp } from '../support/renderApp';
import { failStatementAt } from '../support/testDatabase';
import * as user from '../support/user';

async function chooseFile(settingName: RegExp, file, storedData?) {
  const services = await renderApp(storedData);
  services.fileSystem.pickFile.mockResolvedValue(file);
  await user.openSetting(settingName);
  await user.pressButtons('Choose file');
  return services;
}

describe('Back up', () => {
  test.each([
    ['Use at least 6 characters', 'abc12', 'abc12'],
    ['The passwords do not match', 'abcdef', 'abcdeg'],
  ])('refuses with "%s"', async (expectedError, password, repeatedPassword) => {
    await renderApp();
    await user.openSetting(/^Back up/);
    await user.fillFields({ Password: password, 'Repeat password': repeatedPassword });
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(user.getButton('Create backup')).toBeDisabled();
  });

  test.each([[['Share', 'Not yet']], [['Save to device']]])(
    'does not count as a backup after the cancelled %j',
    async (buttonNames) => {
      const { fileSystem } = await renderApp();
      fileSystem.saveToDevice.mockResolvedValue('cancelled');
      await user.createBackup(TEST_BACKUP_PASSWORD);
      await user.pressButtons(...buttonNames, 'Back', 'Discard');
      expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    },
  );

  test('counts changes from a backup that the user confirmed', async () => {
    await renderApp({ records: [buildRecord()] });
    await user.createBackup(TEST_BACKUP_PASSWORD);
    await user.pressButtons('Share', 'Yes, it is saved', 'Done');
    await user.addRecord('5');
    await user.openTab('Settings');
    expect(user.getButton(/^Back up/)).toHaveTextContent(/Last backup: 22 Jan 2027 1 record changed since/);
  });

  test('keeps a shared file in the cache until the next start', async () => {
    const services = await renderApp();
    await user.createBackup(TEST_BACKUP_PASSWORD);
    await user.pressButtons('Share', 'Yes, it is saved');
    expect([...services.fileSystem.cacheFiles.keys()]).toEqual([
      expect.stringMatching(/^semai-backup-2027-01-22-0941\d\d\.zip$/),
    ]);
    await relaunchApp(services);
    expect(services.fileSystem.cacheFiles.size).toBe(0);
  });
});

describe('Restore', () => {
  const backupFile = createPickedFile(readFileSync('test/fixtures/backup-v1.zip'), 'file-without-extension');

  test.each([
    [/^Not a valid backup$/, createPickedFile('A photo')],
    [/at most 128 MB/, { ...backupFile, size: 200_000_000 }],
  ])('says %s before it asks for a password', async (expectedError, file) => {
    await chooseFile(/^Restore/, file);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('shows the restored records on a screen that was open before', async () => {
    await chooseFile(/^Restore/, backupFile, { records: [buildRecord()] });
    await user.enterBackupPassword(TEST_BACKUP_PASSWORD);
    await user.pressButtons('Replace with 10 records', 'Done');
    expect(
      user.getButton(/^All time: Rp[\d,]+, 9 records.*Other currency: \$19.99, 1 record/),
    ).toBeOnTheScreen();
  });

  test('applies the backup’s language and prices', async () => {
    const services = await renderApp({ preferences: { language: 'id' } });
    services.fileSystem.pickFile.mockResolvedValue(backupFile);
    await user.pressButtons('Pulihkan cadangan', 'Pilih berkas');
    await user.typeText('Kata sandi', TEST_BACKUP_PASSWORD);
    await user.pressButtons('Buka cadangan', 'Ganti dengan 10 catatan');
    await relaunchApp(services);
    await user.openCalculator(/^Maal/);
    expect(screen.getByLabelText('Gold price (24 karat)')).toHaveDisplayValue('Rp1,000,000');
  });

  test('offers a lock on a phone without one', async () => {
    await chooseFile(/^Restore/, backupFile);
    await user.enterBackupPassword(TEST_BACKUP_PASSWORD);
    await user.pressButtons('Replace with 10 records', 'Set up app lock');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('names a full disk, and applies none of the backup’s preferences', async () => {
    const { connection, preferences } = await chooseFile(/^Restore/, backupFile);
    await user.enterBackupPassword(TEST_BACKUP_PASSWORD);
    failStatementAt(connection, 3);
    await user.pressButtons('Replace with 10 records');
    expect(screen.getByRole('alert')).toHaveTextContent(/Free up space/);
    expect(await preferences.readText()).not.toContain('gold');
  });
});

describe('Reset', () => {
  test('needs the word in the app’s language', async () => {
    await renderApp({ preferences: { language: 'id' } });
    await user.openTab('Pengaturan');
    await user.pressButtons('Hapus semua data');
    await user.typeText(/^Ketik HAPUS/, 'RESET');
    expect(user.getButton('Hapus sekarang')).toBeDisabled();
    await user.typeText(/^Ketik HAPUS/, 'hapus ');
    expect(user.getButton('Hapus sekarang')).toBeEnabled();
  });

  test('leaves nothing in any store', async () => {
    const { database, preferences, secureStore, fileSystem } = await renderApp({
      records: [buildRecord()],
      snapshots: [buildSnapshot()],
      settings: { haul: { month: 1, day: 1, firstYear: 1449 }, hijriDayOffset: 1 },
      preferences: { amountsHidden: true },
      credential: { type: 'pin', value: TEST_PIN },
    });
    await fileSystem.writeCacheFile({ name: 'export.csv' });
    await user.pressButtons(...TEST_PIN);
    await user.openSetting(/^Reset all data/);
    await user.confirmReset();
    await user.pressButtons(...TEST_PIN);

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
    expect(await database.runRead(listSnapshots)).toEqual([]);
    expect(await database.runRead(readSettings)).toEqual(DEFAULT_SETTINGS);
    expect(JSON.parse(await preferences.readText())).toEqual(DEFAULT_PREFERENCES);
    expect(await secureStore.readText()).toBeNull();
    expect(fileSystem.cacheFiles.size).toBe(0);
  });
});

describe('CSV', () => {
  test('export says that the file is not encrypted, then shares it', async () => {
    const { sharing } = await renderApp({ records: [buildRecord()] });
    await user.openSetting(/^Export CSV/);
    expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
    await user.pressButtons('Share');
    expect(sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/^semai-records-.*\.csv$/),
      'text/csv',
    );
  });

  test('import previews new rows, known rows and bad rows', async () => {
    const file = createPickedFile(
      'Date,Category,Amount\n2027-01-22,Sadaqah,50000\n2027-01-01,Gift,5\n2027-01-02,Infaq,5',
    );
    await chooseFile(/^Import CSV/, file, { records: [buildRecord()] });
    expect(screen.getByLabelText('Rows')).toHaveTextContent('To add · 1Already here · 1Problems · 1');
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText('The category “Gift” is not Zakat, Infaq or Sadaqah.')).toBeOnTheScreen();
  });

  test('import adds a row once after a double tap', async () => {
    await chooseFile(/^Import CSV/, createPickedFile('Date,Category,Amount\n2026-03-04,Infaq,5'));
    const button = user.getButton('Add 1 record');
    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();
    expect(user.getRowLabels()).toHaveLength(1);
  });

  test('import asks for the date order, and uses the answer', async () => {
    await chooseFile(/^Import CSV/, createPickedFile('Date,Category,Amount\n03/04/2026,Infaq,5'));
    await user.pressButtons('4 March 2026, Month first', 'Add 1 record');
    expect(user.getRowLabels()).toEqual(['Infaq, Rp5, 4 March 2026']);
  });
});
