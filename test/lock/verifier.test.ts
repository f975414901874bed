import { readSettings } from '@/db/settingsRepository';
import { disableLock, enableLock } from '@/lock/configureLock';
import { readSecret } from '@/lock/secret';
import { createCredentialVerifier } from '@/lock/verifier';

import { TEST_PIN } from '../../dev/credentials';
import { createFakeServices } from '../support/fakeServices';
import { createTestDatabase, failStatementAt } from '../support/testDatabase';

const NOW = Date.parse('2027-01-22T00:00:00Z');
const CORRECT_PIN = { type: 'pin', value: TEST_PIN } as const;
const OTHER_PIN = { type: 'pin', value: '0000' } as const;

async function createLockedPhone() {
  const { database, connection } = await createTestDatabase();
  const services = createFakeServices(database);
  await enableLock(services, { credential: CORRECT_PIN, usesBiometrics: false });
  return { services, connection, verifier: createCredentialVerifier(services) };
}

async function failAttempts(verifier, attemptCount: number) {
  await Promise.all(Array.from({ length: attemptCount }, () => verifier.verifyCredential(OTHER_PIN, NOW)));
}

test('the secret holds a salted hash and its iteration count', async () => {
  const secret = await readSecret((await createLockedPhone()).services.secureStore);
  const otherSecret = await readSecret((await createLockedPhone()).services.secureStore);
  expect(secret).toMatchObject({ pinHash: expect.stringMatching(/^[0-9a-f]{64}$/), iterationCount: 10_000 });
  expect(secret.pinHash).not.toBe(otherSecret.pinHash);
});

test.each([OTHER_PIN, { type: 'pattern', value: TEST_PIN }])('%j is rejected', async (credential) => {
  const { verifier } = await createLockedPhone();
  expect(await verifier.verifyCredential(credential, NOW)).toBe('rejected');
});

test.each([
  [4, 0, 'accepted'],
  [5, 29_999, 'lockedOut'],
  [5, 30_000, 'accepted'],
])('after %i wrong attempts and %i ms, the correct PIN is %s', async (attemptCount, elapsedMs, expected) => {
  const { verifier } = await createLockedPhone();
  await failAttempts(verifier, attemptCount);
  expect(await verifier.verifyCredential(CORRECT_PIN, NOW + elapsedMs)).toBe(expected);
});

test('a correct PIN resets the count of wrong attempts', async () => {
  const { verifier } = await createLockedPhone();
  await failAttempts(verifier, 4);
  await verifier.verifyCredential(CORRECT_PIN, NOW);
  await failAttempts(verifier, 4);
  expect(await verifier.verifyCredential(CORRECT_PIN, NOW)).toBe('accepted');
});

test('a lockout outlasts a restart', async () => {
  const { verifier, services } = await createLockedPhone();
  await failAttempts(verifier, 5);
  expect(await createCredentialVerifier(services).verifyCredential(CORRECT_PIN, NOW)).toBe('lockedOut');
});

test('an attempt counts even if the app dies while it is being checked', async () => {
  const { verifier, services } = await createLockedPhone();
  jest.spyOn(services.cryptoProvider, 'deriveKey').mockRejectedValue(new Error('Killed'));
  await expect(verifier.verifyCredential(OTHER_PIN, NOW)).rejects.toThrow('Killed');
  expect(await readSecret(services.secureStore)).toMatchObject({ failedAttempts: 1 });
});

test('a lockout ends 30 s after the clock moves back a year', async () => {
  const { verifier } = await createLockedPhone();
  const yearAgo = Date.parse('2026-01-22T00:00:00Z');
  await failAttempts(verifier, 5);
  expect(await verifier.readChallenge(yearAgo)).toMatchObject({ remainingLockoutMs: 30_000 });
  expect(await verifier.verifyCredential(CORRECT_PIN, yearAgo + 30_000)).toBe('accepted');
});

test.each([
  ['throws', () => Promise.reject(new Error('Keystore error'))],
  ['returns null', async () => null],
])('a secure store that %s once is read again on the next attempt', async (_title, readText) => {
  const { verifier, services } = await createLockedPhone();
  services.secureStore.readText.mockImplementationOnce(readText);
  expect(await verifier.verifyCredential(CORRECT_PIN, NOW)).toBe('unverifiable');
  expect(await verifier.verifyCredential(CORRECT_PIN, NOW)).toBe('accepted');
});

test.each([
  [0, 'accepted'],
  [5, 'lockedOut'],
])('on a full disk, after %i wrong attempts, the correct PIN is %s', async (attemptCount, expected) => {
  const { verifier, services } = await createLockedPhone();
  services.secureStore.writeText.mockRejectedValue(new Error('No space left on device'));
  await failAttempts(verifier, attemptCount);
  expect(await verifier.verifyCredential(CORRECT_PIN, NOW)).toBe(expected);
});

test('the lock stays off if its secret cannot be written', async () => {
  const { database, connection } = await createTestDatabase();
  const services = createFakeServices(database);
  services.secureStore.writeText.mockRejectedValue(new Error('Killed'));
  await expect(enableLock(services, { credential: CORRECT_PIN, usesBiometrics: false })).rejects.toThrow();
  expect(await readSettings(connection)).toMatchObject({ lockEnabled: false });
});

test.each([
  ['turning the lock off', disableLock],
  ['changing the PIN', (services) => enableLock(services, { credential: OTHER_PIN, usesBiometrics: false })],
])('the PIN still works if %s fails', async (_title, changeLock) => {
  const { verifier, services, connection } = await createLockedPhone();
  failStatementAt(connection, 0);
  await expect(changeLock(services)).rejects.toThrow();
  expect(await verifier.verifyCredential(CORRECT_PIN, NOW)).toBe('accepted');
});
