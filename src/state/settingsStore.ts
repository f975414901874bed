import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

/** Mirrors the settings in SQLite. It changes only after a commit. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);
