import { Big } from 'big.js';
import * as v from 'valibot';

import { quantitySchema, type ZakatResult } from './result';

export const NISAB_BASES = ['gold', 'silver'] as const;
export type NisabBasis = (typeof NISAB_BASES)[number];

export const NISAB_GRAMS: Record<NisabBasis, string> = { gold: '85', silver: '595' };
export const WEALTH_ZAKAT_RATE = '0.025';

export const metalNisabSchema = v.object({
  nisabBasis: v.optional(v.picklist(NISAB_BASES), 'gold'),
  goldPricePerGram: v.optional(quantitySchema, '0'),
  silverPricePerGram: v.optional(quantitySchema, '0'),
});
type MetalNisabInputs = v.InferOutput<typeof metalNisabSchema>;

export function getBasisPrice(inputs: MetalNisabInputs): string {
  return inputs.nisabBasis === 'gold' ? inputs.goldPricePerGram : inputs.silverPricePerGram;
}

export function calculateMetalNisab(inputs: MetalNisabInputs): Big {
  return new Big(NISAB_GRAMS[inputs.nisabBasis]).times(getBasisPrice(inputs));
}

/** Applies WEALTH_ZAKAT_RATE to `base`. A `nisab` of 0 means that a price is missing, so nothing is due. */
export function assessWealth(base: Big, nisab: Big, haulComplete: boolean): ZakatResult {
  const due = haulComplete && nisab.gt(0) && base.gte(nisab);
  const zakat = due ? base.times(WEALTH_ZAKAT_RATE).toFixed() : '0';
  return { base: base.toFixed(), nisab: nisab.toFixed(), due, zakat, unit: 'money', moneyValue: zakat };
}
