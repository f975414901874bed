import { Big } from 'big.js';
import * as v from 'valibot';

import { quantitySchema, type ZakatResult } from './result';

export const HARVEST_UNITS = ['litre', 'kg'] as const;
type HarvestUnit = (typeof HARVEST_UNITS)[number];

export const IRRIGATION_TYPES = ['rain', 'irrigated'] as const;
export type IrrigationType = (typeof IRRIGATION_TYPES)[number];

const HARVEST_NISAB: Record<HarvestUnit, string> = { litre: '900', kg: '653' };
export const HARVEST_ZAKAT_RATES: Record<IrrigationType, string> = { rain: '0.1', irrigated: '0.05' };

export const agriculturalInputsSchema = v.object({
  harvestQuantity: quantitySchema,
  harvestUnit: v.picklist(HARVEST_UNITS),
  unitPrice: quantitySchema,
  irrigationType: v.picklist(IRRIGATION_TYPES),
});

export function calculateAgricultural(inputs: v.InferInput<typeof agriculturalInputsSchema>): ZakatResult {
  const harvest = new Big(inputs.harvestQuantity);
  const nisab = HARVEST_NISAB[inputs.harvestUnit];
  const due = harvest.gte(nisab);
  const zakat = harvest.times(due ? HARVEST_ZAKAT_RATES[inputs.irrigationType] : 0);
  return {
    base: harvest.toFixed(),
    nisab,
    due,
    zakat: zakat.toFixed(),
    unit: inputs.harvestUnit,
    moneyValue: zakat.times(inputs.unitPrice).toFixed(),
  };
}
