import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { decryptBackup } from '@/backup/archive';

import { TEST_BACKUP_PASSWORD } from '../dev/credentials';
import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { nodeCryptoProvider } from '../scripts/node/nodeCryptoProvider';

async function downloadBackup(app: AppDriver) {
  await app.openApp('recordCount=10');
  await app.openSetting('Back up, ');
  await app.fillFields({ Password: TEST_BACKUP_PASSWORD, 'Repeat password': TEST_BACKUP_PASSWORD });
  await app.pressButtons('Create backup');
  const download = await app.downloadFile('Save to device');
  await app.pressButtons('Done');
  return download.path();
}

async function resetApp(app: AppDriver) {
  await app.pressButtons('Reset all data');
  await app.fillFields({ 'Type RESET to confirm': 'RESET' });
  await app.pressButtons('Erase all data');
  await app.waitForText('No records yet');
}

test('a downloaded backup restores ten records after a reset, only with its password', async ({ app }) => {
  const backupPath = await downloadBackup(app);
  await resetApp(app);
  await app.pressButtons('Restore a backup');
  await app.chooseFile(backupPath);
  await app.fillFields({ Password: 'wrong password' });
  await app.pressButtons('Open backup');
  await app.waitForText('Incorrect password');

  await app.fillFields({ Password: TEST_BACKUP_PASSWORD });
  await app.pressButtons('Open backup', 'Replace with 10 records', 'Done');
  await expect(app.getControl('All time')).toHaveAccessibleName(/, 10 records/);
});

test('Node opens a backup that the preview wrote', async ({ app }) => {
  const contents = await decryptBackup(
    readFileSync(await downloadBackup(app)),
    TEST_BACKUP_PASSWORD,
    nodeCryptoProvider,
  );
  expect(contents.records).toHaveLength(10);
});

test('a downloaded CSV file gives the same totals after a reset', async ({ app }) => {
  await app.openApp('scenario=extremes');
  const originalTotals = await app.getControl('All time').getAttribute('aria-label');
  await app.openSetting('Export CSV');
  const download = await app.downloadFile('Share');
  await app.pressButtons('Back');
  await resetApp(app);
  await app.openSetting('Import CSV');
  await app.chooseFile(await download.path());
  await app.pressButtons('Add 93 records');
  await app.openTab('Journey');
  await expect(app.getControl('All time')).toHaveAttribute('aria-label', originalTotals);
});
