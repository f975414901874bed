import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

/** 'generic' covers a device with several sensor types, or none. */
export type BiometricType = 'faceId' | 'touchId' | 'face' | 'fingerprint' | 'generic';
export type BiometricSupport = { type: BiometricType; isEnrolled: boolean };

export interface Biometrics {
  getSupport(): Promise<BiometricSupport>;
  /** Shows the system prompt. Resolves to false on failure, cancellation or error. */
  authenticateUser(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

function toBiometricType(sensorTypes: AuthenticationType[]): BiometricType {
  const sensorType = sensorTypes.length === 1 ? sensorTypes[0] : undefined;
  const isIos = Platform.OS === 'ios';
  if (sensorType === AuthenticationType.FINGERPRINT) return isIos ? 'touchId' : 'fingerprint';
  if (sensorType === AuthenticationType.FACIAL_RECOGNITION) return isIos ? 'faceId' : 'face';
  return 'generic';
}

export const nativeBiometrics: Biometrics = {
  async getSupport() {
    return {
      type: toBiometricType(await supportedAuthenticationTypesAsync()),
      isEnrolled: await isEnrolledAsync(),
    };
  },

  // Other people may know the phone's passcode, so it is no fallback. An empty fallbackLabel hides its button.
  authenticateUser: (labels) =>
    authenticateAsync({ ...labels, disableDeviceFallback: true, fallbackLabel: '' }).then(
      (result) => result.success,
      () => false,
    ),
};
