import { screen } from '@testing-library/react-native';

import { buildRecord, buildSnapshot } from '../support/builders';
import { resumeAfter, setClock } from '../support/device';
import { relaunchApp, renderApp } from '../support/renderApp';
import * as user from '../support/user';

describe('Journey', () => {
  test('lists another currency apart from the total', async () => {
    await renderApp({
      records: [buildRecord(), buildRecord({ currency: 'USD', amount: 5_00 })],
      settings: { currency: 'USD' },
    });
    expect(user.getButton(/^All time: \$5, 1 record/)).toHaveTextContent(/Other currencyRp50,000$/);
  });

  test('opens Records on the period of a card', async () => {
    await renderApp({ records: [buildRecord(), buildRecord({ date: '2027-01-17' })] });
    await user.pressButtons(/^This week/);
    expect(user.getRowLabels()).toEqual(['Sadaqah, Rp50,000, 22 January 2027']);
  });

  test.each([
    ['stays open', () => setClock('2027-02-01T00:00')],
    ['resumes', () => resumeAfter(120)],
  ])('moves everything on when it %s past midnight on the 31st', async (_title, passMidnight) => {
    await renderApp({ records: [buildRecord()] });
    await setClock('2027-01-31T23:59');
    const oldSource = screen.getByText(/\d+:\d+|^Sahih|^Semai$/).props.children;
    await passMidnight();
    expect(user.getButton(/^This month: Rp0/)).toBeOnTheScreen();
    expect(screen.getByText('Olive')).toBeOnTheScreen();
    expect(screen.queryByText(oldSource)).toBeNull();
    await user.pressButtons('Add record');
    expect(screen.getByText('Today, 1 February 2027')).toBeOnTheScreen();
  });

  test('keeps a dismissed backup reminder away after a restart', async () => {
    const services = await renderApp({ records: [buildRecord({ updatedAt: '2026-12-01T00:00:00.000Z' })] });
    expect(screen.getByText('Back up your records')).toBeOnTheScreen();
    await user.pressButtons('Dismiss reminder');
    await relaunchApp(services);
    expect(screen.queryByText('Back up your records')).toBeNull();
  });
});

describe('hidden amounts', () => {
  const snapshot = buildSnapshot();
  const storedData = {
    snapshots: [snapshot],
    records: [buildRecord(), buildRecord({ category: 'zakat', calcSnapshotId: snapshot.id })],
  };

  function listAmounts() {
    const pattern = /Rp\d|\d,\d{3}|50000|\dK/;
    const options = { includeHiddenElements: true };
    return [
      screen.queryAllByText(pattern, options),
      screen.queryAllByLabelText(pattern, options),
      screen.queryAllByDisplayValue(pattern, options),
    ].flat();
  }

  test('stay hidden after a restart, until the eye is tapped again', async () => {
    const services = await renderApp(storedData);
    await user.pressButtons('Hide amounts');
    await relaunchApp(services);
    expect(listAmounts().length).toBe(0);
    await user.pressButtons('Show amounts');
    expect(listAmounts().length).toBeGreaterThan(0);
  });

  test.each([
    ['Records', [/^Zakat, /, 'Delete record']],
    ['Records', ['Insights']],
    ['Journey', ['Zakat Calculator', /^Zakat year/, /^Zakat Maal 1448/]],
  ])('are in no text or label under %s, %s', async (tab, buttonNames) => {
    await renderApp({ ...storedData, preferences: { amountsHidden: true } });
    await user.openTab(tab);
    await user.pressButtons(...buttonNames);
    expect(listAmounts().length).toBe(0);
  });

  test('are not prefilled into a calculator until the user asks', async () => {
    await renderApp({
      snapshots: [buildSnapshot({ date: '2026-02-02' })],
      settings: { haul: { month: 8, day: 14, firstYear: 1447 } },
      preferences: { amountsHidden: true },
    });
    await user.pressButtons(/^Your haul is today/);
    expect(screen.getByLabelText('Cash')).toHaveDisplayValue('');
    await user.pressButtons(/^Fill in the amounts/);
    expect(screen.getByLabelText('Cash')).toHaveDisplayValue('Rp100,000,000');
  });
});

describe('Reflections', () => {
  test('shows today’s verse with its Arabic, from the snippet on Journey', async () => {
    await renderApp();
    await user.pressButtons(/Today’s reflection/);
    expect(screen.getByText('Al-Baqarah 2:263')).toBeOnTheScreen();
    expect(screen.getByText(/^[\u0621-\u064a]/)).toBeOnTheScreen();
  });

  test('shares the text and its source in the app’s language', async () => {
    const { sharing } = await renderApp({ preferences: { language: 'id' } });
    await user.openTab('Renungan');
    await user.pressButtons('Bagikan');
    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Perkataan yang baik.*\n\nQS Al-Baqarah 2:263\n/),
    );
  });

  test('filters by type, and opens a hadith with its narrator', async () => {
    await renderApp();
    await user.openTab('Reflections');
    await user.pressButtons(/^Quotes/);
    await user.selectOption('Hadith');
    await user.pressButtons(/Sahih al-Bukhari 8/);
    expect(screen.getByText('The meaning of a hadith narrated by Abdullah ibn Umar')).toBeOnTheScreen();
  });
});
