import { fireEvent, screen } from '@testing-library/react-native';

import { listAllRecords } from '@/db/recordsRepository';

import { createSampleRecords } from '../../dev/sampleRecords';
import { buildRecord, CURRENT_DATE } from '../support/builders';
import { pressAndroidBack, setClock, settleApp } from '../support/device';
import { renderApp } from '../support/renderApp';
import { fillDisk } from '../support/testDatabase';
import * as user from '../support/user';

const RECIPIENT = 'Recipient or purpose (optional)';

async function openNewRecord(storedData?) {
  const services = await renderApp(storedData);
  await user.pressButtons('Add record');
  return services;
}

async function openStoredRecord(record, storedData?) {
  const services = await renderApp({ ...storedData, records: [record] });
  await user.openTab('Records');
  await user.pressButtons(/January 2027/);
  return services;
}

describe('a new record', () => {
  test('starts with the amount focused, no error and Save disabled', async () => {
    await openNewRecord();
    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(user.getButton('Save')).toBeDisabled();
  });

  test('preselects the category that was just used', async () => {
    await openNewRecord();
    await user.selectOption('Infaq');
    await user.typeText('Amount', '1');
    await user.pressButtons('Save', 'Add record');
    expect(user.getOption('Infaq')).toBeChecked();
  });

  test('takes a quick amount and a recipient from the history', async () => {
    await openNewRecord({
      records: [buildRecord({ amount: 20_000_00, recipient: 'Orphanage', date: '2027-01-01' })],
    });
    await user.pressButtons('20,000', 'Orphanage', 'Save');
    expect(user.getRowLabels()[0]).toBe('Orphanage, Sadaqah, Rp20,000, 22 January 2027');
  });

  test('keeps a focused amount as typed, with its value beneath', async () => {
    await openNewRecord();
    await user.typeText('Amount', '1500000');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500000');
    expect(screen.getByText('Rp1,500,000')).toBeOnTheScreen();
  });

  test('formats the amount once it loses focus', async () => {
    await openNewRecord();
    await user.fillFields({ Amount: '1500000' });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,500,000');
  });

  test.each([
    [/separator/, { Amount: '50.000' }],
    [/1,000,000,000,000/, { Amount: '1000000000001' }],
    [/at most 100 characters/, { Amount: '1', [RECIPIENT]: '🌙'.repeat(101) }],
  ])('shows the error %s and disables Save', async (expectedError, fields) => {
    await openNewRecord();
    await user.fillFields(fields);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(user.getButton('Save')).toBeDisabled();
  });

  test('cannot have a future date', async () => {
    await openNewRecord();
    await user.typeText('Amount', '1');
    await user.pickDate(/^Date/, '2027-01-23');
    expect(user.getButton('Save')).toBeDisabled();
  });

  test('is stored once after a double tap on Save', async () => {
    const { database } = await openNewRecord();
    await user.typeText('Amount', '1');
    fireEvent.press(user.getButton('Save'));
    fireEvent.press(user.getButton('Save'));
    await settleApp();
    expect(await database.runRead(listAllRecords)).toHaveLength(1);
  });

  test('keeps the form filled when the disk is full', async () => {
    const { connection } = await openNewRecord();
    await fillDisk(connection);
    await user.typeText('Amount', '50000');
    await user.pressButtons('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save. Free up space');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50000');
  });

  test('asks before Android Back discards input', async () => {
    await openNewRecord();
    await user.typeText('Amount', '5');
    await pressAndroidBack();
    await user.pressButtons('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  test('is shown although a filter would have hidden it', async () => {
    await renderApp();
    await user.openTab('Records');
    await user.selectOption('Zakat');
    await user.addRecord('7');
    expect(user.getRowLabels()).toEqual(['Sadaqah, Rp7, 22 January 2027']);
  });

  test('is shown although its date puts it hundreds of rows down', async () => {
    await openNewRecord({ records: createSampleRecords(300, CURRENT_DATE) });
    await user.typeText('Amount', '7');
    await user.pickDate(/^Date/, '2020-05-05');
    await user.pressButtons('Save');
    expect(user.getRowLabels()).toEqual(['Infaq, Rp7, 5 May 2020']);
  });
});

describe('a stored record', () => {
  test('is edited without grouping', async () => {
    await openStoredRecord(buildRecord());
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50000');
  });

  test('keeps its amount and its own currency when it is saved again', async () => {
    const { database } = await openStoredRecord(buildRecord({ amount: 19_99 }), {
      settings: { currency: 'USD' },
    });
    await user.pressButtons('Save');
    expect(await database.runRead(listAllRecords)).toMatchObject([{ amount: 1999, currency: 'IDR' }]);
  });

  test('stays editable when a time zone change makes its date tomorrow', async () => {
    await openStoredRecord(buildRecord());
    await setClock('2027-01-21T18:41');
    await user.typeText('Amount', '9');
    await user.pressButtons('Save');
    expect(user.getRowLabels()).toEqual(['Sadaqah, Rp9, 22 January 2027']);
  });

  test('is given again with the same details and today’s date', async () => {
    await openStoredRecord(buildRecord({ category: 'infaq', recipient: 'Mosque', date: '2027-01-01' }));
    await user.pressButtons('Give again', 'Save');
    expect(user.getRowLabels()).toEqual([
      'Mosque, Infaq, Rp50,000, 22 January 2027',
      'Mosque, Infaq, Rp50,000, 1 January 2027',
    ]);
  });

  test('is deleted from the Editor after a confirmation', async () => {
    await openStoredRecord(buildRecord());
    await user.pressButtons('Delete record', 'Delete');
    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });
});
