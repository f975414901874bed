import { render, screen } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';

import { App } from '@/App';
import { createSecret, writeSecret, type Credential } from '@/lock/secret';
import type { DatePickerProps } from '@/platform/DatePicker';

import { settleApp } from './device';
import { createFakeServices } from './fakeServices';
import { createTestDatabase } from './testDatabase';

function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onChange} />;
}

type StoredData = Parameters<typeof createTestDatabase>[0] & {
  preferences?: object;
  credential?: Credential;
};

/** Returns the services of a phone that holds `storedData`. A `credential` turns the lock on. */
export async function createTestServices({ preferences, credential, settings, ...history }: StoredData = {}) {
  const lockSettings = credential && {
    lockEnabled: true,
    lockMethod: credential.type,
    credentialType: credential.type,
  };
  const { database, connection } = await createTestDatabase({
    ...history,
    settings: { ...lockSettings, ...settings },
  });
  const services = { ...createFakeServices(database), connection, DatePicker: FakeDatePicker };
  await services.preferences.writeText(JSON.stringify({ language: 'en', ...preferences }));
  if (credential)
    await writeSecret(services.secureStore, await createSecret(credential, services.cryptoProvider));
  return services;
}

export async function launchApp(services, windowSize = { width: 390, height: 844 }) {
  Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
  render(<App services={services} />);
  await settleApp();
}

export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}

export async function renderApp(storedData?: StoredData) {
  const services = await createTestServices(storedData);
  await launchApp(services);
  return services;
}
