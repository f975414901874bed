import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { TEST_BACKUP_PASSWORD, TEST_PIN } from '../../dev/credentials';
import { buildRecord } from '../support/builders';
import { advanceTime, pressAndroidBack, resumeAfter, setAppState } from '../support/device';
import { createPickedFile } from '../support/fakeServices';
import { createTestServices, launchApp, relaunchApp, renderApp } from '../support/renderApp';
import * as user from '../support/user';

const PIN_LOCK = { credential: { type: 'pin', value: TEST_PIN }, records: [buildRecord()] } as const;
const BIOMETRIC_LOCK = { ...PIN_LOCK, settings: { lockMethod: 'biometric' } };

async function renderUnlockedApp() {
  const services = await renderApp(PIN_LOCK);
  await user.pressButtons(...TEST_PIN);
  return services;
}

function expectJourney() {
  expect(screen.getByText('Assalamu’alaikum')).toBeOnTheScreen();
}

async function tapPattern(...dotNames: string[]) {
  for (const name of dotNames) await user.pressControl('checkbox', name);
  await user.pressButtons('Continue');
}

describe('the lock screen', () => {
  test('draws no record on a cold start, also after Android Back', async () => {
    await renderApp(PIN_LOCK);
    await pressAndroidBack();
    expect(screen.queryByText(/Rp/, { includeHiddenElements: true })).toBeNull();
  });

  test('stays locked and says so when the secure store fails, then checks again', async () => {
    const services = await createTestServices(PIN_LOCK);
    services.secureStore.readText.mockRejectedValueOnce(new Error('Keystore error'));
    await launchApp(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not check your PIN/);
    await user.pressButtons(...TEST_PIN, 'Continue');
    expectJourney();
  });

  test('offers the typed reset for a forgotten PIN', async () => {
    await renderApp(PIN_LOCK);
    await user.pressButtons('Forgot your PIN?');
    await user.confirmReset();
    expect(user.getButton('Restore a backup')).toBeOnTheScreen();
  });

  test('does not appear for a secret left by an earlier install, which is cleared', async () => {
    const { secureStore } = await renderApp({ ...PIN_LOCK, settings: { lockEnabled: false } });
    expectJourney();
    expect(await secureStore.readText()).toBeNull();
  });
});

describe('biometrics', () => {
  test('unlock without a PIN', async () => {
    const services = await createTestServices(BIOMETRIC_LOCK);
    services.biometrics.authenticateUser.mockResolvedValue(true);
    await launchApp(services);
    expectJourney();
  });

  test('prompt once by themselves, although the prompt makes the app inactive', async () => {
    const { biometrics } = await renderApp(BIOMETRIC_LOCK);
    await setAppState('inactive');
    await setAppState('active');
    expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['fail', async () => false],
    ['never answer', () => new Promise(() => undefined)],
  ])('that %s five times leave the PIN usable', async (_title, authenticateUser) => {
    const services = await createTestServices(BIOMETRIC_LOCK);
    services.biometrics.authenticateUser.mockImplementation(authenticateUser);
    await launchApp(services);
    await user.pressButtons(...Array(4).fill('Fingerprint'), ...TEST_PIN);
    expectJourney();
  });

  test('are disabled with a hint when none is enrolled', async () => {
    const services = await createTestServices();
    services.biometrics.getSupport.mockResolvedValue({ type: 'faceId', isEnrolled: false });
    await launchApp(services);
    await user.openSetting(/^App lock/);
    expect(user.getOption('Face ID, Set it up in your phone’s settings first')).toBeDisabled();
  });
});

describe('leaving the app', () => {
  test('covers the content at once', async () => {
    const { screenCapture } = await renderUnlockedApp();
    await setAppState('inactive');
    expect(screen.getByTestId('splash')).toBeOnTheScreen();
    expect(screenCapture.setProtection).toHaveBeenLastCalledWith(true);
  });

  test('for 59 s does not lock', async () => {
    await renderUnlockedApp();
    await resumeAfter(59);
    expectJourney();
  });

  test('is not timed while the app is only inactive', async () => {
    await renderUnlockedApp();
    await setAppState('inactive');
    await advanceTime(61_000);
    await setAppState('active');
    expectJourney();
  });

  test('for 61 s closes an open dialog and sheet, and unlocks to Journey', async () => {
    await renderUnlockedApp();
    await user.openTab('Records');
    await user.pressButtons(/^Sadaqah/, 'Delete record');
    await resumeAfter(61);
    await user.pressButtons(...TEST_PIN);
    expectJourney();
  });

  test('for 61 s keeps a restore that is under way', async () => {
    await renderUnlockedApp();
    await user.openSetting(/^Restore/);
    await resumeAfter(61);
    await user.pressButtons(...TEST_PIN);
    expect(user.getButton('Choose file')).toBeOnTheScreen();
  });

  describe('for 61 s with unsaved input and an open date picker', () => {
    let services;
    beforeEach(async () => {
      services = await renderUnlockedApp();
      await user.pressButtons('Add record', /^Date/);
      await user.typeText('Amount', '123');
      jest.spyOn(Keyboard, 'dismiss').mockClear();
      await resumeAfter(61);
    });

    test('leaves only the lock screen to see or use', () => {
      expect(screen.queryByLabelText('Amount')).toBeNull();
      expect(screen.queryByLabelText('Date picker', { includeHiddenElements: true })).toBeNull();
      expect(services.snackbar.dismissMessage).toHaveBeenCalled();
      expect(Keyboard.dismiss).toHaveBeenCalled();
    });

    test('returns to the input after unlocking', async () => {
      await user.pressButtons(...TEST_PIN);
      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('123');
    });
  });
});

describe('set-up', () => {
  test('starts again when the two entries differ', async () => {
    await renderApp();
    await user.openSetting(/^App lock/);
    await user.pressControl('switch', /^Lock Semai/);
    await user.pressButtons(...'1234', 'Continue', ...'1235', 'Continue');
    expect(screen.getByRole('alert')).toHaveTextContent('The PINs did not match. Start again');
  });

  test('puts a PIN behind biometrics', async () => {
    const { biometrics } = await renderApp();
    biometrics.authenticateUser.mockResolvedValue(true);
    await user.openSetting(/^App lock/);
    await user.selectOption(/^Fingerprint/);
    await user.pressButtons(...'1234', 'Continue', ...'1234', 'Continue', 'Back');
    expect(user.getButton('App lock, Fingerprint + PIN')).toBeOnTheScreen();
  });

  test('takes a pattern from a screen reader, which then unlocks', async () => {
    const dotNames = ['Row 1, column 1', 'Row 1, column 3', 'Row 2, column 3'];
    const services = await renderApp();
    await user.openSetting(/^App lock/);
    await user.selectOption(/^Pattern/);
    await tapPattern(...dotNames);
    await tapPattern(...dotNames);
    await relaunchApp(services);
    await tapPattern(...dotNames);
    expectJourney();
  });

  test('refuses a pattern of three dots', async () => {
    await renderApp();
    await user.openSetting(/^App lock/);
    await user.selectOption(/^Pattern/);
    await tapPattern('Row 1, column 1', 'Row 1, column 3');
    expect(screen.getByRole('alert')).toHaveTextContent('Join at least 4 dots');
  });
});

describe('the PIN is asked for again', () => {
  async function startRestore({ fileSystem }) {
    fileSystem.pickFile.mockResolvedValue(createPickedFile(readFileSync('test/fixtures/backup-v1.zip')));
    await user.pressButtons('Restore', 'Choose file');
    await user.enterBackupPassword(TEST_BACKUP_PASSWORD);
    await user.pressButtons(/^Replace with/);
  }

  test.each([
    ['a backup', () => user.createBackup(TEST_BACKUP_PASSWORD)],
    ['a restore', startRestore],
    ['a CSV export', () => user.pressButtons('Export CSV', 'Share')],
    [
      'a statement',
      () => user.openTab('Records').then(() => user.pressButtons('Insights', 'Yearly statement', 'Share')),
    ],
    ['a new PIN', () => user.pressButtons(/^App lock/, 'Change PIN')],
  ])('before %s, which does not happen after Cancel', async (_title, startAction) => {
    const services = await renderUnlockedApp();
    await user.openTab('Settings');
    await startAction(services);
    expect(screen.getByText('Confirm that it is you to continue.')).toBeOnTheScreen();
    await user.pressButtons('Cancel');
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    expect(screen.queryByText(/^(Choose where to keep it|Your backup is restored|Choose a PIN)$/)).toBeNull();
  });

  test.each([
    [['Cancel'], true],
    [[...TEST_PIN], false],
  ])('before the lock is turned off: %j leaves it on: %s', async (buttonNames, checked) => {
    await renderUnlockedApp();
    await user.openSetting(/^App lock/);
    await user.pressControl('switch', /^Lock Semai/);
    await user.pressButtons(...buttonNames);
    expect(screen.getByRole('switch', { checked })).toBeOnTheScreen();
  });
});
