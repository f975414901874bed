import { extendState, FULL_DISK, TYPICAL, type ScreenState, type ScreenStates } from './screenState';
import { TEST_BACKUP_PASSWORD } from '../../dev/credentials';

const backup = extendState(TYPICAL, (app, text) => app.openSetting(text.backup.title));
const backupStarted = extendState(backup, async (app, text) => {
  await app.fillFields({
    [text.common.password]: TEST_BACKUP_PASSWORD,
    [text.backup.repeatPassword]: TEST_BACKUP_PASSWORD,
  });
  await app.pressButtons(text.backup.create);
});
const backupReady = extendState(backupStarted, (app, text) => app.waitForText(text.backup.readyHeading));

const restore = extendState(TYPICAL, (app, text) => app.openSetting(text.restore.title));

function enterRestorePassword(password: string): ScreenState {
  return extendState(restore, async (app, text) => {
    await app.chooseFile('test/fixtures/backup-v1.zip');
    await app.fillFields({ [text.common.password]: password });
    await app.pressButtons(text.restore.open);
  });
}

const restorePreview = extendState(enterRestorePassword(TEST_BACKUP_PASSWORD), (app, text) =>
  app.waitForText(text.restore.readyHeading),
);
const restoreConfirmed = extendState(restorePreview, (app, text) =>
  app.pressButtons(text.restore.confirm_other),
);

const csvExport = extendState(TYPICAL, (app, text) => app.openSetting(text.csvExport.title));
const csvImport = extendState(TYPICAL, (app, text) => app.openSetting(text.csvImport.title));

function chooseCsv(content: string): ScreenState {
  return extendState(csvImport, (app) =>
    app.chooseFile({ name: 'giving.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }),
  );
}

const csvPreview = extendState(
  chooseCsv(
    'Date,Category,Amount\n2026-03-01,Infaq,50000\n2026-02-30,Zakat,1\n2026-03-20,Zakat Fitrah,150000\n2026-04-01,Gift,5',
  ),
  (app, text) => app.waitForText(text.csvImport.line),
);

export const FILE_STATES: ScreenStates = {
  'backup-invalid': extendState(backup, (app, text) =>
    app.fillFields({
      [text.common.password]: 'four small words',
      [text.backup.repeatPassword]: 'four smell',
    }),
  ),
  'backup-progress': { ...backupStarted, query: 'scenario=typical&fault=stall' },
  'backup-ready': backupReady,
  'backup-shared': extendState(backupReady, async (app, text) => {
    await app.downloadFile(text.common.share);
    await app.waitForText(text.backup.confirmTitle);
  }),
  'backup-saved': extendState(backupReady, async (app, text) => {
    await app.downloadFile(text.common.saveToDevice);
    await app.waitForText(text.backup.savedHeading);
  }),
  'restore-invalid': extendState(restore, async (app, text) => {
    await app.chooseFile('assets/icons/icon.png');
    await app.waitForText(text.fileErrors.invalidBackup);
  }),
  'restore-wrong-password': extendState(enterRestorePassword('wrong password'), (app, text) =>
    app.waitForText(text.fileErrors.incorrectPassword),
  ),
  'restore-preview': restorePreview,
  'restore-failed': extendState({ ...restoreConfirmed, ...FULL_DISK }, (app, text) =>
    app.waitForText(text.fileErrors.storageFull),
  ),
  'restore-done': extendState(restoreConfirmed, (app) =>
    app.page.getByText('Your backup is restored').waitFor(),
  ),
  reset: extendState(TYPICAL, (app, text) => app.openSetting(text.reset.title)),
  'csv-export': csvExport,
  'csv-export-empty': { ...csvExport, query: '' },
  'csv-import-invalid': extendState(chooseCsv('Name,Amount\nMosque,5000'), (app, text) =>
    app.waitForText(text.csvErrors.missingColumns),
  ),
  'csv-import-date-order': extendState(
    chooseCsv('Date,Category,Amount\n03/04/2026,Infaq,5000'),
    (app, text) => app.waitForText(text.csvImport.dateOrderMessage),
  ),
  'csv-import-problems': csvPreview,
  'csv-import-preview': extendState(csvPreview, (app, text) =>
    app.selectOption(text.csvImport.sections.newDrafts.label),
  ),
};
