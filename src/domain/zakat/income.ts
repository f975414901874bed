import { Big } from 'big.js';
import * as v from 'valibot';

import { assessWealth, NISAB_GRAMS } from './nisab';
import { quantitySchema, type ZakatResult } from './result';

export const INCOME_PERIODS = ['monthly', 'yearly'] as const;
type IncomePeriod = (typeof INCOME_PERIODS)[number];

const PERIODS_PER_YEAR: Record<IncomePeriod, number> = { monthly: 12, yearly: 1 };

export const incomeInputsSchema = v.object({
  income: quantitySchema,
  incomePeriod: v.picklist(INCOME_PERIODS),
  /** The nisab that a zakat authority published for `incomePeriod`; '0' selects the gold nisab. */
  publishedNisab: v.optional(quantitySchema, '0'),
  goldPricePerGram: v.optional(quantitySchema, '0'),
});

export function calculateIncome(rawInputs: v.InferInput<typeof incomeInputsSchema>): ZakatResult {
  const inputs = v.parse(incomeInputsSchema, rawInputs);
  const publishedNisab = new Big(inputs.publishedNisab);
  const goldNisab = new Big(NISAB_GRAMS.gold)
    .times(inputs.goldPricePerGram)
    .div(PERIODS_PER_YEAR[inputs.incomePeriod]);
  // Income zakat is due on receipt, so it has no haul to wait for.
  return assessWealth(new Big(inputs.income), publishedNisab.gt(0) ? publishedNisab : goldNisab, true);
}
