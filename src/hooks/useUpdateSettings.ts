import { useTranslation } from 'react-i18next';

import { commitSettings } from '@/db/settingsRepository';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

import { useSnackbar } from './useSnackbar';

/** The returned function shows a failure in a snackbar, and resolves to whether `changes` were saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { t } = useTranslation();
  const { database } = useServices();
  const showSnackbar = useSnackbar();
  return async (changes) => {
    try {
      useSettingsStore.setState(await commitSettings(database, changes));
      return true;
    } catch {
      showSnackbar(t('common.saveFailed'));
      return false;
    }
  };
}
