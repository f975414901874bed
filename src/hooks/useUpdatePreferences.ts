import { useTranslation } from 'react-i18next';

import { writePreferences } from '@/db/preferencesRepository';
import type { Preferences } from '@/domain/preferences';
import { usePreferencesStore } from '@/state/preferencesStore';
import { useServices } from '@/state/services';

import { useSnackbar } from './useSnackbar';

/** A change applies before it is stored, so that amounts can be hidden even on a full disk. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const showSnackbar = useSnackbar();
  return (changes) => {
    usePreferencesStore.setState(changes);
    writePreferences(preferences, usePreferencesStore.getState()).catch(() =>
      showSnackbar(t('common.saveFailed')),
    );
  };
}
