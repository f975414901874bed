import { screen } from '@testing-library/react-native';

import { listSnapshots } from '@/db/snapshotsRepository';

import { createTestServices, launchApp, relaunchApp, renderApp } from '../support/renderApp';
import { fillDisk } from '../support/testDatabase';
import * as user from '../support/user';

const GOLD_PRICE = 'Gold price (24 karat)';
const REMEMBERED_GOLD = {
  preferences: { prices: { IDR: { gold: { value: '1000000', enteredOn: '2027-01-19' } } } },
};

async function fillCalculator(name: RegExp, fields = {}, storedData?) {
  const services = await renderApp(storedData);
  await user.openCalculator(name);
  await user.fillFields(fields);
  return services;
}

describe('the result panel', () => {
  test.each([
    [
      /^Zakat to payEnter the gold price to see your result.$/,
      /^Maal/,
      { Cash: '100000000', [GOLD_PRICE]: '0' },
    ],
    [/^Zakat to payCorrect the marked field/, /^Maal/, { Cash: '100', Savings: '5x', [GOLD_PRICE]: '1' }],
    [/Not dueRp0The nisab is reached. Tick/, /^Maal/, { Cash: '100', [GOLD_PRICE]: '1' }],
    [/2.5 kg of riceEnter the rice price/, /^Fitr/, {}],
    [/100 L of the harvestEnter the price/, /^Agricultural/, { Harvest: '1000' }],
    [
      /This is Rp0.01 below the nisab.*÷ 12\)Rp7,083,333.34/,
      /^Income/,
      { 'Monthly income': '7083333.33', [GOLD_PRICE]: '1000000' },
    ],
  ])('shows %s', async (expected, name, fields) => {
    await fillCalculator(name, fields);
    expect(user.getResultPanel()).toHaveTextContent(expected);
  });

  test('explains a value that is too large for one record', async () => {
    await fillCalculator(/^Fitr/, { 'Price of the rice you eat': '1000000000000' });
    expect(user.getResultPanel()).toHaveTextContent(/more than one record can hold/);
    expect(user.getButton('Save as record')).toBeDisabled();
  });

  test('is one line on a short screen', async () => {
    await launchApp(await createTestServices(), { width: 320, height: 568 });
    await user.openCalculator(/^Fitr/);
    await user.fillFields({ 'Price of the rice you eat': '10000' });
    expect(screen.getByTestId('zakat-result-line')).toHaveTextContent('2.5 kg of riceRp25,000Save as record');
  });
});

describe('options', () => {
  test('Maal applies the karat and deducts debts', async () => {
    await fillCalculator(/^Maal/, { Gold: '100' }, REMEMBERED_GOLD);
    await user.pressButtons('More options');
    await user.fillFields({ 'Karat of your gold': '18', 'Debts due now': '5,000,000' });
    expect(user.getResultPanel()).toHaveTextContent(/Total wealthRp70,000,000/);
  });

  test('Business uses the silver basis that was chosen in Maal', async () => {
    await fillCalculator(/^Maal/, { 'Silver price': '15000' });
    await user.selectOption(/^Silver/);
    await user.pressButtons('Back', /^Business/);
    expect(user.getResultPanel()).toHaveTextContent(/Nisab \(595 g × Rp15,000\)Rp8,925,000/);
  });

  test('Agricultural remembers kilograms', async () => {
    const services = await fillCalculator(/^Agricultural/);
    await user.selectOption('Kilograms');
    await relaunchApp(services);
    await user.openCalculator(/^Agricultural/);
    expect(user.getResultPanel()).toHaveTextContent(/Nisab653 kg/);
  });

  test('Fitr takes an amount per person', async () => {
    await fillCalculator(/^Fitr/);
    await user.pressButtons('Add a person');
    await user.selectOption('Set amount');
    await user.fillFields({ 'Amount per person': '47000' });
    expect(user.getResultPanel()).toHaveTextContent(/2 people × Rp47,000Rp94,000/);
  });

  test('income zakat is prefilled from the last time', async () => {
    await fillCalculator(/^Income/, {
      'Monthly income': '10,000,000',
      'Published monthly nisab': '7,640,144',
    });
    await user.pressButtons('Pay later', 'Back', /^Income/);
    expect(user.getResultPanel()).toHaveTextContent(/Zakat is dueRp250,000/);
  });
});

describe('a remembered price', () => {
  test('is shown with its age', async () => {
    await fillCalculator(/^Maal/, {}, REMEMBERED_GOLD);
    expect(screen.getByLabelText(GOLD_PRICE)).toHaveDisplayValue('Rp1,000,000');
    expect(screen.getByText('Gold price you entered 3 days ago')).toBeOnTheScreen();
  });

  test('is not used in another currency', async () => {
    await fillCalculator(/^Maal/, {}, { ...REMEMBERED_GOLD, settings: { currency: 'USD' } });
    expect(screen.getByLabelText(GOLD_PRICE)).toHaveDisplayValue('');
  });
});

describe('"Save as record" on a zakat of $14.875', () => {
  let services;
  beforeEach(async () => {
    services = await fillCalculator(
      /^Maal/,
      { Cash: '595', [GOLD_PRICE]: '1' },
      { settings: { currency: 'USD' } },
    );
    await user.tickHaul();
    await user.pressButtons('Save as record');
  });

  test('rounds the record, and keeps the snapshot unrounded', async () => {
    await user.pressButtons('Save');
    expect(user.getRowLabels()).toEqual(['Zakat Maal, $14.88, 22 January 2027']);
    expect(await services.database.runRead(listSnapshots)).toMatchObject([{ result: { zakat: '14.875' } }]);
  });

  test('gives a record that shows its breakdown later', async () => {
    await user.pressButtons('Save', /^Zakat Maal/);
    expect(screen.getByText('Nisab (85 g × $1)')).toBeOnTheScreen();
  });

  test('stores nothing and keeps the input if the Editor is closed', async () => {
    await user.pressButtons('Close');
    expect(await services.database.runRead(listSnapshots)).toEqual([]);
    expect(screen.getByLabelText('Cash')).toHaveDisplayValue('$595');
  });

  test('stores no snapshot if the record becomes an Infaq', async () => {
    await user.selectOption('Infaq');
    await user.pressButtons('Save');
    expect(await services.database.runRead(listSnapshots)).toEqual([]);
  });

  test('stores no snapshot if the record cannot be written', async () => {
    await fillDisk(services.connection);
    await user.pressButtons('Save');
    expect(await services.database.runRead(listSnapshots)).toEqual([]);
  });
});

test('Fitr copies the rice into the record’s description', async () => {
  await fillCalculator(/^Fitr/, { 'People in your family': '4', 'Price of the rice you eat': '15000' });
  await user.pressButtons('Save as record');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('10 kg of rice');
});

test('going back asks before it discards typed amounts', async () => {
  await fillCalculator(/^Maal/, { Cash: '5' });
  await user.pressButtons('Back', 'Discard');
  expect(screen.getByText('What would you like to work out?')).toBeOnTheScreen();
});
