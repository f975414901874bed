import * as v from 'valibot';

import { currencySchema } from '../currency';
import { isoDateSchema, timestampSchema } from '../dates';
import { idSchema } from '../record';
import { agriculturalInputsSchema } from './agricultural';
import { businessInputsSchema } from './business';
import { fitrInputsSchema } from './fitr';
import { incomeInputsSchema } from './income';
import { maalInputsSchema } from './maal';
import { zakatResultSchema } from './result';

const commonEntries = { currency: currencySchema, result: zakatResultSchema };

const calculationSchema = v.variant('type', [
  v.object({ type: v.literal('maal'), inputs: maalInputsSchema, ...commonEntries }),
  v.object({ type: v.literal('fitr'), inputs: fitrInputsSchema, ...commonEntries }),
  v.object({ type: v.literal('agricultural'), inputs: agriculturalInputsSchema, ...commonEntries }),
  v.object({ type: v.literal('business'), inputs: businessInputsSchema, ...commonEntries }),
  v.object({ type: v.literal('income'), inputs: incomeInputsSchema, ...commonEntries }),
]);

export type Calculation = v.InferOutput<typeof calculationSchema>;
export type InputsByType = { [Variant in Calculation as Variant['type']]: Variant['inputs'] };

export const calcSnapshotSchema = v.intersect([
  v.object({ id: idSchema, date: isoDateSchema, createdAt: timestampSchema }),
  calculationSchema,
]);

/** A saved calculation. `date` is the local date on which it was made. */
export type CalcSnapshot = v.InferOutput<typeof calcSnapshotSchema>;
