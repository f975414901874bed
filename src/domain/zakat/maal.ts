import { Big } from 'big.js';
import * as v from 'valibot';

import { assessWealth, calculateMetalNisab, metalNisabSchema } from './nisab';
import { quantitySchema, type ZakatResult } from './result';

export const PURE_GOLD_KARAT = 24;

export const maalInputsSchema = v.object({
  ...metalNisabSchema.entries,
  goldGrams: quantitySchema,
  goldKarat: v.optional(v.pipe(v.number(), v.minValue(1), v.maxValue(PURE_GOLD_KARAT)), PURE_GOLD_KARAT),
  silverGrams: quantitySchema,
  cash: quantitySchema,
  savings: quantitySchema,
  debts: v.optional(quantitySchema, '0'),
  haulComplete: v.boolean(),
});

export function calculateMaal(rawInputs: v.InferInput<typeof maalInputsSchema>): ZakatResult {
  const inputs = v.parse(maalInputsSchema, rawInputs);
  // The division is last, so the value is exact whenever it has a finite decimal form.
  const goldValue = new Big(inputs.goldGrams)
    .times(inputs.goldPricePerGram)
    .times(inputs.goldKarat)
    .div(PURE_GOLD_KARAT);
  const silverValue = new Big(inputs.silverGrams).times(inputs.silverPricePerGram);
  const wealth = goldValue.plus(silverValue).plus(inputs.cash).plus(inputs.savings).minus(inputs.debts);
  return assessWealth(wealth, calculateMetalNisab(inputs), inputs.haulComplete);
}
