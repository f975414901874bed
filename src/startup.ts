import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { readPreferences, writePreferences } from '@/db/preferencesRepository';
import { commitSettings, hasSettings, readSettings } from '@/db/settingsRepository';
import { isCurrencyCode } from '@/domain/currency';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { DEFAULT_FILTER } from '@/domain/recordFilter';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getRecentRecordsQuery } from '@/hooks/queries/records';
import { getPeriodTotalsQuery } from '@/hooks/queries/totals';
import type { Services } from '@/platform/services';
import { refreshCurrentDate, useCurrentDate } from '@/state/currentDateStore';
import { closeDialog } from '@/state/dialogStore';
import { finishCredentialCheck, useLockStore } from '@/state/lockStore';
import { usePreferencesStore } from '@/state/preferencesStore';
import { replaceFilter } from '@/state/recordListStore';
import { useSettingsStore } from '@/state/settingsStore';
import { closeSheet } from '@/state/sheetStore';
import { FONT_SOURCES } from '@/theme/typography';

function getInitialPreferences({ getDeviceLocale }: Services): Preferences {
  return { ...DEFAULT_PREFERENCES, language: getDeviceLocale().languageCode === 'id' ? 'id' : 'en' };
}

/** A reset empties only the database. This step finishes it, so an interrupted reset still ends complete. */
async function initializeFirstRun(services: Services): Promise<void> {
  const preferences = getInitialPreferences(services);
  await writePreferences(services.preferences, preferences);
  usePreferencesStore.setState(preferences);

  const { currencyCode } = services.getDeviceLocale();
  await commitSettings(services.database, {
    currency: isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_SETTINGS.currency,
  });
}

async function loadStoredState(services: Services, queryClient: QueryClient): Promise<void> {
  const { database, preferences, fileSystem, secureStore } = services;
  // The preferences load first, so that a database error is shown in the user's language.
  usePreferencesStore.setState((await readPreferences(preferences)) ?? getInitialPreferences(services));
  if (!(await database.runRead(hasSettings))) await initializeFirstRun(services);

  const settings = await database.runRead(readSettings);
  useSettingsStore.setState(settings);
  useLockStore.setState({ isLocked: settings.lockEnabled, keepsScreens: false });

  // The iOS Keychain outlives an uninstall. A failed clean-up is repeated at the next start.
  await Promise.allSettled([
    fileSystem.clearCache(),
    settings.lockEnabled ? undefined : secureStore.deleteText(),
  ]);

  await queryClient.fetchQuery(getPeriodTotalsQuery(database, useCurrentDate.getState()));
  await queryClient.fetchQuery(getRecentRecordsQuery(database));
}

/** Puts every store in its starting state, and loads all that the first screen shows. */
export async function startApp(services: Services, queryClient: QueryClient): Promise<void> {
  refreshCurrentDate();
  replaceFilter(DEFAULT_FILTER);
  closeSheet();
  closeDialog('cancel');
  finishCredentialCheck(false);

  // allSettled waits for the fonts after a failure too, because the error screen uses them.
  const results = await Promise.allSettled([
    loadStoredState(services, queryClient),
    loadAsync({ ...FONT_SOURCES, ...MaterialIcons.font }),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
