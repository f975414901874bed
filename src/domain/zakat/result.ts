import * as v from 'valibot';

/** A non-negative plain decimal string. */
export const quantitySchema = v.pipe(v.string(), v.regex(/^\d{1,40}(\.\d{1,40})?$/));

export const zakatResultSchema = v.object({
  /** Negative when debts exceed assets. */
  base: v.pipe(v.string(), v.regex(/^-?\d{1,40}(\.\d{1,40})?$/)),
  nisab: quantitySchema,
  due: v.boolean(),
  /** Unrounded, in `unit`; '0' when nothing is due. */
  zakat: quantitySchema,
  unit: v.picklist(['money', 'kg', 'litre']),
  /** Unrounded, in major units; '0' when nothing is due. */
  moneyValue: quantitySchema,
});

export type ZakatResult = v.InferOutput<typeof zakatResultSchema>;
