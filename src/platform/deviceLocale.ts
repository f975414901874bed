import { getLocales } from 'expo-localization';

export type DeviceLocale = { languageCode: string | null; currencyCode: string | null };

export function getDeviceLocale(): DeviceLocale {
  const [{ languageCode, currencyCode }] = getLocales();
  // Before version 15, Android reports Indonesian by its obsolete ISO 639 code.
  return { languageCode: languageCode === 'in' ? 'id' : languageCode, currencyCode };
}
