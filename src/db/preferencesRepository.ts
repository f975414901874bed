import * as v from 'valibot';

import { preferencesSchema, type Preferences } from '@/domain/preferences';
import type { TextStore } from '@/platform/textStore';

/** Returns null if nothing valid is stored. Damaged preferences must not keep the records from opening. */
export async function readPreferences(store: TextStore): Promise<Preferences | null> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), preferencesSchema), await store.readText());
  return result.success ? result.output : null;
}

export function writePreferences(store: TextStore, preferences: Preferences): Promise<void> {
  return store.writeText(JSON.stringify(preferences));
}
