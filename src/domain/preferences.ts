import * as v from 'valibot';

import { isoDateSchema } from './dates';
import { LANGUAGES } from './language';
import { HARVEST_UNITS } from './zakat/agricultural';
import { NISAB_BASES } from './zakat/nisab';
import { quantitySchema } from './zakat/result';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

const rememberedPriceSchema = v.object({ value: quantitySchema, enteredOn: isoDateSchema });

const commodityPricesSchema = v.object({
  gold: v.optional(rememberedPriceSchema),
  silver: v.optional(rememberedPriceSchema),
  rice: v.optional(rememberedPriceSchema),
});
export type Commodity = keyof v.InferOutput<typeof commodityPricesSchema>;

/** The values stored in AsyncStorage. A backup carries all of them. */
export const preferencesSchema = v.object({
  language: v.picklist(LANGUAGES),
  themeMode: v.optional(v.picklist(THEME_MODES), 'system'),
  amountsHidden: v.optional(v.boolean(), false),
  nisabBasis: v.optional(v.picklist(NISAB_BASES), 'gold'),
  harvestUnit: v.optional(v.picklist(HARVEST_UNITS), 'litre'),
  /** Keyed by currency code. */
  prices: v.optional(v.record(v.string(), commodityPricesSchema), {}),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.parse(preferencesSchema, { language: 'en' });
