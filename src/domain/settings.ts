import * as v from 'valibot';

import { currencySchema } from './currency';
import { isoDateSchema, timestampSchema } from './dates';
import { haulSchema } from './haul';
import { HIJRI_DAY_OFFSETS } from './hijri';

const CREDENTIAL_TYPES = ['pin', 'pattern'] as const;
export type CredentialType = (typeof CREDENTIAL_TYPES)[number];

const optionalDateSchema = v.optional(v.nullable(isoDateSchema), null);

/** The settings that a backup carries to another phone. */
export const portableSettingsSchema = v.object({
  currency: currencySchema,
  hijriDayOffset: v.optional(v.picklist(HIJRI_DAY_OFFSETS), 0),
  haul: v.optional(v.nullable(haulSchema), null),
  haulReminderDismissedOn: optionalDateSchema,
  fitrReminderDismissedOn: optionalDateSchema,
});

/** The settings stored in SQLite. Those added here describe this phone, and are not in a backup. */
export const settingsSchema = v.object({
  ...portableSettingsSchema.entries,
  lockEnabled: v.optional(v.boolean(), false),
  lockMethod: v.optional(v.picklist(['biometric', ...CREDENTIAL_TYPES]), 'pin'),
  /** Tells the lock screen which entry to show while the secure store is unreadable. */
  credentialType: v.optional(v.picklist(CREDENTIAL_TYPES), 'pin'),
  lastBackupAt: v.optional(v.nullable(timestampSchema), null),
  backupReminderDismissedOn: optionalDateSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type LockMethod = Settings['lockMethod'];

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, { currency: 'IDR' });
