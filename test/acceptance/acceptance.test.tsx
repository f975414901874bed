// The product's acceptance checks. Check 12, working offline, needs a browser and is in e2e/.
import { act, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { listAllRecords } from '@/db/recordsRepository';

import { TEST_BACKUP_PASSWORD, TEST_PIN } from '../../dev/credentials';
import { createSampleRecords } from '../../dev/sampleRecords';
import { buildRecord, CURRENT_DATE } from '../support/builders';
import { advanceTime, resumeAfter, settleApp } from '../support/device';
import { createPickedFile } from '../support/fakeServices';
import { relaunchApp, renderApp } from '../support/renderApp';
import * as user from '../support/user';

function expectEveryTotal(totalText: string) {
  for (const period of ['This week', 'This month', 'This year', 'All time']) {
    expect(user.getButton(new RegExp(`^${period}: ${totalText}`))).toBeOnTheScreen();
  }
}

/** The drag itself is native. e2e/records.spec.ts performs a real one. */
async function swipeRow() {
  act(() => void screen.UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen('left'));
  await settleApp();
}

describe('1. a fresh install', () => {
  test('shows four totals of 0 and the prompt', async () => {
    await renderApp();
    expectEveryTotal('Rp0, 0 records');
    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });
});

describe('2. a new Sadaqah of 50,000', () => {
  test('is at the top of Records', async () => {
    await renderApp({ records: [buildRecord({ amount: 1_000_00 })] });
    await user.addRecord('50,000');
    expect(user.getRowLabels()).toEqual([
      'Sadaqah, Rp50,000, 22 January 2027',
      'Sadaqah, Rp1,000, 22 January 2027',
    ]);
  });

  test('is in all four totals', async () => {
    await renderApp();
    await user.addRecord('50,000');
    await user.openTab('Journey');
    expectEveryTotal('Rp50,000, 1 record');
  });

  test('is still there after a restart', async () => {
    const services = await renderApp();
    await user.addRecord('50,000');
    await relaunchApp(services);
    expectEveryTotal('Rp50,000, 1 record');
  });
});

describe('3. editing the amount to 75,000', () => {
  const record = buildRecord();

  async function editAmount() {
    const services = await renderApp({ records: [record] });
    await user.openTab('Records');
    await user.pressButtons(/^Sadaqah, Rp50,000/);
    await user.typeText('Amount', '75,000');
    await user.pressButtons('Save');
    return services;
  }

  test('updates the list and the totals', async () => {
    await editAmount();
    expect(user.getRowLabels()).toEqual(['Sadaqah, Rp75,000, 22 January 2027']);
    await user.openTab('Journey');
    expectEveryTotal('Rp75,000, 1 record');
  });

  test('changes updatedAt but not createdAt', async () => {
    const { database } = await editAmount();
    const [storedRecord] = await database.runRead(listAllRecords);
    expect(storedRecord.createdAt).toBe(record.createdAt);
    expect(Date.parse(storedRecord.updatedAt)).toBeGreaterThan(Date.parse(record.updatedAt));
  });
});

describe('4. swiping a record', () => {
  beforeEach(async () => {
    await renderApp({ records: [buildRecord()] });
    await user.openTab('Records');
    await swipeRow();
  });

  test('keeps it on Cancel', async () => {
    await user.pressButtons('Cancel');
    expect(user.getRowLabels()).toHaveLength(1);
  });

  test('removes it from the list and the totals on Delete', async () => {
    await user.pressButtons('Delete');
    expect(user.getRowLabels()).toEqual([]);
    await user.openTab('Journey');
    expectEveryTotal('Rp0, 0 records');
  });
});

test('5. Infaq and This month show only this month’s Infaq', async () => {
  await renderApp({
    records: [
      buildRecord({ category: 'zakat' }),
      buildRecord({ category: 'sadaqah' }),
      buildRecord({ category: 'infaq', date: '2027-01-01' }),
      buildRecord({ category: 'infaq', date: '2026-12-31' }),
    ],
  });
  await user.openTab('Records');
  await user.selectOption('Infaq');
  await user.selectOption('This month');
  expect(user.getRowLabels()).toEqual(['Infaq, Rp50,000, 1 January 2027']);
});

describe('the calculators', () => {
  beforeEach(() => renderApp());

  test('6. Maal on 100,000,000 is 2,500,000', async () => {
    await user.openCalculator(/^Maal/);
    await user.fillFields({ 'Gold price (24 karat)': '1,000,000', Cash: '100,000,000' });
    await user.tickHaul();
    expect(user.getResultPanel()).toHaveTextContent(
      /Zakat is dueRp2,500,000.*Nisab \(85 g × Rp1,000,000\)Rp85,000,000/,
    );
  });

  test('7. Fitr for 4 people is 10 kg, or 150,000', async () => {
    await user.openCalculator(/^Fitr/);
    await user.fillFields({ 'People in your family': '4', 'Price of the rice you eat': '15,000' });
    expect(user.getResultPanel()).toHaveTextContent(/10 kg of riceRp150,000/);
  });

  test.each([
    ['1,000', /50 L of the harvestRp250,000/],
    ['800', /Not dueRp0This is 100 L below the nisab/],
  ])('8. an irrigated harvest of %s L gives %s', async (harvest, expectedResult) => {
    await user.openCalculator(/^Agricultural/);
    await user.fillFields({ Harvest: harvest, Price: '5,000' });
    await user.selectOption(/^Irrigated/);
    expect(user.getResultPanel()).toHaveTextContent(expectedResult);
  });

  test('9. a business with more debts than assets owes nothing', async () => {
    await user.openCalculator(/^Business/);
    await user.fillFields({ Cash: '50,000,000', 'Debts due now': '60,000,000' });
    expect(user.getResultPanel()).toHaveTextContent(/Not dueRp0.*Net assets-Rp10,000,000/);
  });
});

describe('10. with a PIN, after more than 60 s in the background', () => {
  beforeEach(async () => {
    await renderApp({ credential: { type: 'pin', value: TEST_PIN } });
    await user.pressButtons(...TEST_PIN);
    await resumeAfter(61);
  });

  test('the lock screen replaces the content', () => {
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText('This week', { includeHiddenElements: true })).toBeNull();
  });

  test('five wrong PINs disable input for 30 s', async () => {
    await user.pressButtons(...'0'.repeat(5 * TEST_PIN.length));
    await advanceTime(29_000);
    expect(user.getButton('1')).toBeDisabled();
    await advanceTime(1_500);
    expect(user.getButton('1')).toBeEnabled();
  });
});

test('11. ten records return after export, reset and a wrong password', async () => {
  const records = createSampleRecords(10, CURRENT_DATE);
  const { database, fileSystem } = await renderApp({ records });
  await user.createBackup(TEST_BACKUP_PASSWORD);
  await user.pressButtons('Save to device', 'Done', 'Reset all data');
  await user.confirmReset();

  const [savedFile] = fileSystem.saveToDevice.mock.lastCall;
  fileSystem.pickFile.mockResolvedValue(createPickedFile(savedFile.bytes));
  await user.pressButtons('Restore a backup', 'Choose file');
  await user.enterBackupPassword('wrong password');
  expect(screen.getByRole('alert')).toHaveTextContent('Incorrect password');
  expect(await database.runRead(listAllRecords)).toEqual([]);

  await user.enterBackupPassword(TEST_BACKUP_PASSWORD);
  await user.pressButtons('Replace with 10 records');
  expect(await database.runRead(listAllRecords)).toEqual(records);
});
