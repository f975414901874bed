import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../support/builders';
import { settleApp } from '../support/device';
import { renderApp } from '../support/renderApp';
import * as user from '../support/user';

const RECORDS = [
  buildRecord({ date: '2026-12-31', category: 'zakat', zakatType: 'fitr' }),
  buildRecord({
    date: '2027-01-05',
    category: 'infaq',
    recipient: 'Mosque',
    description: 'Roof\nSecond line',
  }),
  buildRecord({ date: '2027-01-10', recipient: 'Mosque' }),
  buildRecord({ date: '2027-01-11', recipient: 'Mosque', currency: 'USD', amount: 5_00 }),
];

async function openRecords(records = RECORDS) {
  const services = await renderApp({ records });
  await user.openTab('Records');
  return services;
}

function getFilterTotal() {
  return screen.getByTestId('filter-total');
}

describe('Records', () => {
  test('titles a row without a recipient by its zakat type', async () => {
    await openRecords();
    expect(screen.getByText('Zakat Fitr')).toBeOnTheScreen();
  });

  test('totals each currency apart', async () => {
    await openRecords();
    expect(getFilterTotal()).toHaveTextContent('4 recordsRp150,000 · $5');
  });

  test('heads a month with its full total, although one page is loaded', async () => {
    await openRecords(Array.from({ length: 120 }, () => buildRecord()));
    expect(screen.getByRole('heading', { name: /January 2027/ })).toHaveTextContent(/Rp6,000,000/);
  });

  test('includes both ends of a custom range', async () => {
    await openRecords();
    await user.selectOption('Custom');
    await user.pickDate(/^Start date/, '2027-01-05');
    await user.pickDate(/^End date/, '2027-01-10');
    await user.pressButtons('Apply');
    expect(getFilterTotal()).toHaveTextContent('2 recordsRp100,000');
  });

  test('cannot apply a range that ends before it starts', async () => {
    await openRecords();
    await user.selectOption('Custom');
    await user.pickDate(/^End date/, '2026-12-31');
    expect(user.getButton('Apply')).toBeDisabled();
  });

  test('combines search with the filters', async () => {
    await openRecords();
    await user.pressButtons('Search');
    await user.typeText('Recipient or description', 'MOSQUE');
    await user.selectOption('Infaq');
    expect(user.getRowLabels()).toEqual(['Mosque, Infaq, Rp50,000, 5 January 2027, Roof']);
  });

  test('offers to clear filters that match nothing', async () => {
    await openRecords();
    await user.selectOption('This week');
    expect(screen.getByText('No records match')).toBeOnTheScreen();
    await user.pressButtons('Clear filters');
    expect(user.getRowLabels()).toHaveLength(4);
  });

  test('lets a screen reader delete a row without a swipe', async () => {
    await openRecords([buildRecord()]);
    fireEvent(screen.getByTestId('record-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await settleApp();
    expect(
      screen.getByText('Sadaqah of Rp50,000 on 22 January 2027 will be removed from your totals.'),
    ).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  async function openInsights(records = RECORDS) {
    const services = await openRecords(records);
    await user.pressButtons('Insights');
    return services;
  }

  test.each([
    ['radio', 'IDR', 'Given in 2027Rp100,0002 records'],
    ['radio', 'USD', 'Given in 2027$51 record'],
    ['radio', 'Hijri year', 'Given in 1448 AHRp150,0003 records'],
    ['button', 'Previous year', 'Given in 2026Rp50,0001 record'],
  ] as const)('after the %s "%s" shows "%s"', async (role, name, expected) => {
    await openInsights();
    await user.pressControl(role, name);
    expect(screen.getByTestId('year-total')).toHaveTextContent(expected);
  });

  test.each([
    'January: Rp100,000, 2 records. Infaq: Rp50,000, 1 record. Sadaqah: Rp50,000, 1 record',
    'Mosque, Rp100,000',
  ])('opens the records behind "%s"', async (name) => {
    await openInsights();
    await user.pressButtons(name);
    expect(getFilterTotal()).toHaveTextContent('2 recordsRp100,000');
  });

  test('says that the statement is not encrypted before it shares it', async () => {
    const { sharing } = await openInsights();
    await user.pressButtons('Yearly statement');
    expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
    expect(sharing.shareFile).not.toHaveBeenCalled();
    await user.pressButtons('Share');
    expect(sharing.shareFile).toHaveBeenCalledWith('semai-statement-2027.pdf', 'application/pdf');
  });

  test('keeps the user’s text as text in the statement', async () => {
    const { pdfPrinter } = await openInsights([
      buildRecord({ recipient: '<b>', description: '<script>alert(1)</script>' }),
    ]);
    await user.pressButtons('Yearly statement', 'Share');
    const [html] = pdfPrinter.printToCacheFile.mock.lastCall;
    expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(html).not.toMatch(/<script|<b>/);
  });
});
