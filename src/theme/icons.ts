import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { Category, ZakatType } from '@/domain/record';
import type { ReflectionType } from '@/domain/reflection';
import type { BiometricType } from '@/platform/biometrics';

import type { Tone } from './colors';

export type IconName = keyof typeof MaterialIcons.glyphMap;
export type TonedIcon = { icon: IconName; tone: Tone };

export const CATEGORY_ICONS: Record<Category, TonedIcon> = {
  zakat: { icon: 'balance', tone: 'zakat' },
  infaq: { icon: 'mosque', tone: 'infaq' },
  sadaqah: { icon: 'volunteer-activism', tone: 'sadaqah' },
};

export const ZAKAT_TYPE_ICONS: Record<ZakatType, TonedIcon> = {
  maal: { icon: 'account-balance-wallet', tone: 'accent' },
  fitr: { icon: 'rice-bowl', tone: 'sadaqah' },
  agricultural: { icon: 'grass', tone: 'zakat' },
  business: { icon: 'storefront', tone: 'infaq' },
  income: { icon: 'payments', tone: 'accent' },
};

export const REFLECTION_ICONS: Record<ReflectionType, TonedIcon> = {
  quran: { icon: 'menu-book', tone: 'accent' },
  hadith: { icon: 'history-edu', tone: 'zakat' },
  quote: { icon: 'format-quote', tone: 'sadaqah' },
};

export const BIOMETRIC_ICONS: Record<BiometricType, IconName> = {
  faceId: 'face',
  face: 'face',
  touchId: 'fingerprint',
  fingerprint: 'fingerprint',
  generic: 'fingerprint',
};
