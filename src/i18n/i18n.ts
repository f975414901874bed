import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/language';

import en from './en.json';
import id from './id.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Indonesian needs its `_one` keys too: without Intl.PluralRules, i18next applies the English plural rule.
const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  id: { translation: id },
};

export const i18n = createInstance();

// React Native renders text as text, so values need no HTML escaping.
void i18n
  .use(initReactI18next)
  .init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });
