import { Big } from 'big.js';
import * as v from 'valibot';

import { quantitySchema, type ZakatResult } from './result';

export const RICE_KG_PER_PERSON = '2.5';
export const MAX_PEOPLE_COUNT = 50;

export const fitrInputsSchema = v.object({
  peopleCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PEOPLE_COUNT)),
  ricePricePerKg: v.optional(quantitySchema, '0'),
  /** The amount that a local authority set. When present, it replaces the rice price. */
  amountPerPerson: v.optional(quantitySchema),
});

export function calculateFitr(rawInputs: v.InferInput<typeof fitrInputsSchema>): ZakatResult {
  const { peopleCount, ricePricePerKg, amountPerPerson } = v.parse(fitrInputsSchema, rawInputs);
  const riceKg = new Big(RICE_KG_PER_PERSON).times(peopleCount);
  const moneyValue =
    amountPerPerson === undefined
      ? riceKg.times(ricePricePerKg)
      : new Big(amountPerPerson).times(peopleCount);
  return {
    base: String(peopleCount),
    nisab: '0',
    due: true,
    zakat: riceKg.toFixed(),
    unit: 'kg',
    moneyValue: moneyValue.toFixed(),
  };
}
