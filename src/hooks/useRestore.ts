import { useQueryClient } from '@tanstack/react-query';

import type { BackupContents } from '@/backup/contents';
import { restoreBackup } from '@/backup/restoreBackup';
import { DEFAULT_FILTER } from '@/domain/recordFilter';
import { playHaptic } from '@/platform/haptics';
import { requestCredential } from '@/state/lockStore';
import { replaceFilter } from '@/state/recordListStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

import { refreshQueries } from './queries/queryClient';
import { useAction, type Action } from './useAction';
import { useUpdatePreferences } from './useUpdatePreferences';

export function useRestore(contents: BackupContents, onRestored: () => void): Action {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const updatePreferences = useUpdatePreferences();

  return useAction(async () => {
    if (!(await requestCredential())) return;
    const { settings, preferences } = await restoreBackup(database, contents);
    useSettingsStore.setState(settings);
    updatePreferences(preferences);
    replaceFilter(DEFAULT_FILTER);
    refreshQueries(queryClient);
    playHaptic('success');
    onRestored();
  });
}
