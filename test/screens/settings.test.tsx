import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { deleteAllData } from '@/db/backupRepository';
import { createDatabase } from '@/db/database';
import { PALETTES } from '@/theme/colors';

import { version } from '../../package.json';
import { settleApp } from '../support/device';
import { createTestServices, launchApp, relaunchApp, renderApp } from '../support/renderApp';
import * as user from '../support/user';

describe('startup', () => {
  test.each([
    ['id', 'MYR', /^Minggu ini: RM0/],
    ['fr', null, /^This week: Rp0/],
  ])(
    'a first run on a device set to %s and %s shows %s',
    async (languageCode, currencyCode, expectedCard) => {
      const services = await createTestServices();
      await services.database.runTransaction(deleteAllData);
      services.getDeviceLocale.mockReturnValue({ languageCode, currencyCode });
      await launchApp(services);
      expect(user.getButton(expectedCard)).toBeOnTheScreen();
    },
  );

  test('shows no text until the language and the totals have loaded', async () => {
    render(<App services={await createTestServices()} />);
    expect(screen.getByTestId('splash')).toBeOnTheScreen();
    expect(screen.queryByText(/./)).toBeNull();
    await settleApp();
  });

  test('offers Retry, in the user’s language, after a failure', async () => {
    const services = await createTestServices({ preferences: { language: 'id' } });
    jest.spyOn(services.database, 'runRead').mockRejectedValueOnce(new Error('Cannot open'));
    await launchApp(services);
    await user.pressButtons('Coba lagi');
    expect(screen.getByText('Belum ada catatan')).toBeOnTheScreen();
  });

  test('asks for an update if the database is newer', async () => {
    const services = await createTestServices();
    await services.connection.executeScript('PRAGMA user_version = 99');
    await launchApp({ ...services, database: createDatabase(async () => services.connection) });
    expect(screen.getByText('Update Semai to continue')).toBeOnTheScreen();
  });

  test('offers Retry after a render crash', async () => {
    function CrashingDatePicker(): never {
      throw new Error('Render failed');
    }
    await launchApp({ ...(await createTestServices()), DatePicker: CrashingDatePicker });
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    await user.pressButtons('Add record', /^Date/, 'Retry');
    jest.mocked(console.error).mockClear();
    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('remembers the language', async () => {
    const services = await renderApp();
    await user.openSetting(/^Language/);
    await user.selectOption('Bahasa Indonesia');
    await relaunchApp(services);
    expect(screen.getByText('Belum ada catatan')).toBeOnTheScreen();
  });

  test('changes to a currency that was found by name', async () => {
    await renderApp();
    await user.openSetting(/^Currency/);
    await user.typeText('Search currencies', 'kuwait');
    await user.selectOption(/^KWD/);
    expect(user.getButton('Currency, KWD')).toBeOnTheScreen();
  });

  test('overrides the system theme', async () => {
    await renderApp();
    await user.openSetting(/^Theme, System/);
    await user.selectOption('Dark');
    expect(screen.getByText('Theme')).toHaveStyle({ color: PALETTES.dark.text });
  });

  test('adjusts the Hijri date on Journey', async () => {
    await renderApp();
    await user.openSetting(/^Hijri date/);
    await user.selectOption(/^−1 day/);
    await user.openTab('Journey');
    expect(screen.getByText('13 Sha‘ban 1448')).toBeOnTheScreen();
  });

  test('writes to the developer with the version and nothing else', async () => {
    process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'support@example.com';
    const { mailComposer } = await renderApp();
    await user.openSetting(/^Contact developer/);
    expect(mailComposer.composeMail).toHaveBeenCalledWith({
      recipients: ['support@example.com'],
      subject: `Feedback on Semai ${version}`,
    });
  });

  test('says so when there is no mail account', async () => {
    const { mailComposer, snackbar } = await renderApp();
    mailComposer.composeMail.mockResolvedValue('unavailable');
    await user.openSetting(/^Contact developer/);
    expect(snackbar.showMessage.mock.lastCall).toMatchObject([
      { text: 'No mail account is set up on this phone' },
    ]);
  });
});
