import { create } from 'zustand';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { i18n } from '@/i18n/i18n';

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES);

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
