import { screen } from '@testing-library/react-native';

import { listAllRecords } from '@/db/recordsRepository';

import { buildRecord, buildSnapshot } from '../support/builders';
import { setClock } from '../support/device';
import { renderApp } from '../support/renderApp';
import * as user from '../support/user';

test('a user sets a haul, reaches it, calculates, and pays in two instalments', async () => {
  await renderApp();
  await user.openCalculator(/^Zakat year/);
  await user.pressButtons('Set haul date');
  await user.typeText('Day of the month', '20');
  await user.pressButtons('Save');
  expect(screen.getByTestId('haul-countdown')).toHaveTextContent('6days');

  await user.pressButtons('Back', 'Back');
  await setClock('2027-01-28T08:00');
  await user.pressButtons(/^Your haul is today/);
  await user.fillFields({ Cash: '100,000,000', 'Gold price (24 karat)': '1,000,000' });
  await user.tickHaul();
  await user.pressButtons('Pay later', 'Record a payment');
  await user.typeText('Amount', '1,000,000');
  await user.pressButtons('Save', 'Record a payment');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500000');

  await user.pressButtons('Save');
  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  await user.pressButtons('Back');
  expect(screen.queryByText(/Your haul/)).toBeNull();
});

test('a haul can be set from the day on which wealth reached the nisab', async () => {
  await renderApp();
  await user.openCalculator(/^Zakat year/);
  await user.pressButtons('Set haul date');
  await user.selectOption('Nisab day');
  await user.pickDate(/^The day your wealth/, '2026-02-18');
  await user.pressButtons('Save');
  expect(screen.getByText('1 Ramadan 1448')).toBeOnTheScreen();
  expect(screen.getByText('8 February 2027')).toBeOnTheScreen();
});

test('Journey offers Fitr in Ramadan until this year’s is recorded', async () => {
  await renderApp({ records: [buildRecord({ category: 'zakat', zakatType: 'fitr', date: '2026-03-18' })] });
  await setClock('2027-02-08T08:00');
  await user.pressButtons(/^It is time for Zakat Fitr/);
  await user.fillFields({ 'Price of the rice you eat': '15000' });
  await user.pressButtons('Save as record', 'Save');
  await user.openTab('Journey');
  expect(screen.queryByText('It is time for Zakat Fitr')).toBeNull();
});

describe('with Rp1,000,000 paid of Rp2,500,000', () => {
  const snapshot = buildSnapshot({ date: '2027-01-09' });
  const payment = buildRecord({
    category: 'zakat',
    zakatType: 'maal',
    amount: 1_000_000_00,
    calcSnapshotId: snapshot.id,
  });

  let services;
  beforeEach(async () => {
    services = await renderApp({ snapshots: [snapshot], records: [payment] });
  });

  function listProgressTexts() {
    return screen.getAllByText(/^(Paid|of) Rp/).map((text) => text.props.children);
  }

  test('a record added with "+" can count towards it', async () => {
    await user.pressButtons('Add record');
    await user.typeText('Amount', '500,000');
    await user.selectOption('Zakat');
    await user.selectOption('Zakat Maal 1448, Rp1,500,000 left to pay');
    await user.pressButtons('Save');
    await user.openTab('Journey');
    await user.openCalculator(/^Zakat year/);
    expect(listProgressTexts()).toEqual(['Paid Rp1,500,000', 'of Rp2,500,000']);
  });

  test.each([
    ['editing', () => user.typeText('Amount', '400,000'), 'Paid Rp400,000'],
    ['recategorising', () => user.selectOption('Infaq'), 'Paid Rp0'],
    ['changing the zakat type of', () => user.selectOption('Fitr'), 'Paid Rp0'],
  ])('%s the payment updates the balance', async (_title, changePayment, expected) => {
    await user.openCalculator(/^Zakat year/);
    await user.pressButtons(/22 Jan/);
    await changePayment();
    await user.pressButtons('Save');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('deleting the payment updates the balance', async () => {
    await user.openCalculator(/^Zakat year/);
    await user.pressButtons(/22 Jan/, 'Delete record', 'Delete');
    expect(screen.getByText('Paid Rp0')).toBeOnTheScreen();
  });

  test('"Give again" on the payment does not count towards it', async () => {
    await user.openCalculator(/^Zakat year/);
    await user.pressButtons(/22 Jan/, 'Give again', 'Save');
    expect(await services.database.runRead(listAllRecords)).toMatchObject([
      payment,
      { calcSnapshotId: null },
    ]);
  });

  test('deleting the calculation keeps its record', async () => {
    await user.openCalculator(/^Zakat year/);
    await user.pressButtons(/^Zakat Maal 1448/, 'Delete calculation', 'Delete');
    expect(await services.database.runRead(listAllRecords)).toEqual([{ ...payment, calcSnapshotId: null }]);
  });

  test.each([
    ['Replace', ['Paid Rp1,000,000', 'of Rp5,000,000']],
    ['Keep both', ['Paid Rp0', 'of Rp5,000,000', 'Paid Rp1,000,000', 'of Rp2,500,000']],
  ])('a second Maal calculation and "%s" leave %j', async (choice, expected) => {
    await user.openCalculator(/^Maal/);
    await user.fillFields({ Cash: '200,000,000', 'Gold price (24 karat)': '1,000,000' });
    await user.tickHaul();
    await user.pressButtons('Pay later', choice);
    expect(listProgressTexts()).toEqual(expected);
  });
});
