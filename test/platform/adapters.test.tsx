import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import * as Crypto from 'expo-crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Localization from 'expo-localization';
import * as MailComposer from 'expo-mail-composer';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, Platform } from 'react-native';
import { pbkdf2 } from 'react-native-quick-crypto';

import { nativeBiometrics } from '@/platform/biometrics';
import { createCryptoProvider } from '@/platform/cryptoProvider';
import { NativeDatePicker } from '@/platform/DatePicker';
import { getDeviceLocale } from '@/platform/deviceLocale';
import { nativeMailComposer } from '@/platform/mailComposer';
import { deriveKeyNatively } from '@/platform/pbkdf2';
import { nativeScreenCapture } from '@/platform/screenCapture';
import { nativeSecureStore } from '@/platform/secureStore';
import { nativeSnackbar } from '@/platform/snackbar';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-local-authentication');
jest.mock('expo-localization');
jest.mock('expo-mail-composer');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6 }));
jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: () => ({ ivSize: 12, tagSize: 16 }) },
}));
jest.mock('react-native-quick-crypto', () => ({ pbkdf2: jest.fn(jest.requireActual('node:crypto').pbkdf2) }));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

describe('biometrics', () => {
  const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
  const labels = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

  test.each([
    [[FINGERPRINT], Platform.select({ ios: 'touchId', android: 'fingerprint' })],
    [[FACIAL_RECOGNITION], Platform.select({ ios: 'faceId', android: 'face' })],
    [[FINGERPRINT, FACIAL_RECOGNITION], 'generic'],
  ])('names the sensors %j as %s', async (sensorTypes, type) => {
    jest.mocked(LocalAuthentication.supportedAuthenticationTypesAsync).mockResolvedValue(sensorTypes);
    expect(await nativeBiometrics.getSupport()).toMatchObject({ type });
  });

  test('does not accept the phone’s passcode', async () => {
    jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: true });
    await nativeBiometrics.authenticateUser(labels);
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true }),
    );
  });

  test.each([
    ['a cancellation', async () => ({ success: false, error: 'user_cancel' })],
    ['an error', () => Promise.reject(new Error('No activity'))],
  ])('treats %s as a failure', async (_title, authenticate) => {
    jest.mocked(LocalAuthentication.authenticateAsync).mockImplementation(authenticate);
    expect(await nativeBiometrics.authenticateUser(labels)).toBe(false);
  });
});

describe('crypto', () => {
  test('derives the PBKDF2-HMAC-SHA256 test vector', async () => {
    const key = await deriveKeyNatively(Buffer.from('passwd'), Buffer.from('salt'), 1);
    expect(Buffer.from(key).toString('hex')).toBe(
      '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
    );
  });

  test('rejects with the native PBKDF2 error', async () => {
    jest
      .mocked(pbkdf2)
      .mockImplementationOnce((...parameters) => parameters.at(-1)(new Error('Out of memory')));
    await expect(deriveKeyNatively(Buffer.from('a'), Buffer.from('b'), 1)).rejects.toThrow('Out of memory');
  });

  test('drops the unused end of an oversized output buffer', async () => {
    jest.mocked(Crypto.aesDecryptAsync).mockResolvedValue(Uint8Array.of(7, 8, 0, 0, 0));
    const plaintext = await createCryptoProvider(deriveKeyNatively).decryptBytes(
      new Uint8Array(32),
      new Uint8Array(12 + 2 + 16),
      new Uint8Array(),
    );
    expect([...plaintext]).toEqual([7, 8]);
  });
});

test('screen protection calls only the function that the platform has', async () => {
  await nativeScreenCapture.setProtection(true);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
  expect(jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls).toEqual(
    Platform.select({ ios: [[1]], android: [] }),
  );
});

test('the lock secret does not move to another device', async () => {
  await nativeSecureStore.writeText('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('lockSecret', 'secret', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('the mail composer is not opened without a mail account', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);
  expect(await nativeMailComposer.composeMail({ recipients: [], subject: '' })).toBe('unavailable');
  expect(MailComposer.composeAsync).not.toHaveBeenCalled();
});

test('a snackbar is announced by the app only on iOS', () => {
  nativeSnackbar.showMessage({
    text: 'Saved',
    marginBottom: 90,
    textColor: 'white',
    backgroundColor: 'black',
  });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test('the obsolete language code "in" means Indonesian', () => {
  jest.mocked(Localization.getLocales).mockReturnValue([{ languageCode: 'in', currencyCode: 'IDR' }]);
  expect(getDeviceLocale()).toEqual({ languageCode: 'id', currencyCode: 'IDR' });
});

describe('the date picker', () => {
  const props = { value: '2027-01-22', maximumDate: '2027-01-22', onChange: jest.fn(), onClose: jest.fn() };

  test.each(['00:30', '23:30'])('reports the local date of a selection at %s', (time) => {
    render(<NativeDatePicker {...props} />);
    const [{ onValueChange }] = jest.mocked(
      Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open,
    ).mock.lastCall;
    onValueChange({}, new Date(`2027-01-05T${time}`));
    expect(props.onChange).toHaveBeenLastCalledWith('2027-01-05');
  });

  test('dismisses Android’s dialog when it unmounts', () => {
    render(<NativeDatePicker {...props} />);
    jest.mocked(DateTimePickerAndroid.dismiss).mockClear();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });
});
