import { Big } from 'big.js';
import * as v from 'valibot';

import { assessWealth, calculateMetalNisab, metalNisabSchema } from './nisab';
import { quantitySchema, type ZakatResult } from './result';

export const businessInputsSchema = v.object({
  ...metalNisabSchema.entries,
  cash: quantitySchema,
  inventory: quantitySchema,
  receivables: quantitySchema,
  debts: quantitySchema,
  haulComplete: v.boolean(),
});

export function calculateBusiness(rawInputs: v.InferInput<typeof businessInputsSchema>): ZakatResult {
  const inputs = v.parse(businessInputsSchema, rawInputs);
  const netAssets = new Big(inputs.cash).plus(inputs.inventory).plus(inputs.receivables).minus(inputs.debts);
  return assessWealth(netAssets, calculateMetalNisab(inputs), inputs.haulComplete);
}
