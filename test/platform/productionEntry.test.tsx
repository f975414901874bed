// Only libraries with native code are mocked. All of the app's own code runs.
import { render } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';

import { openMemoryConnection } from '../../scripts/node/memoryConnection';
import { settleApp } from '../support/device';
import * as user from '../support/user';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', currencyCode: 'MYR' }] }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

test('the production entry starts and saves a record', async () => {
  const connection = await openMemoryConnection();
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue({ execAsync: connection.executeScript, getAllAsync: connection.runQuery });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await settleApp();
  await user.addRecord('12.50');

  expect(user.getRowLabels()).toEqual(['Sadaqah, RM12.50, 22 January 2027']);
});
