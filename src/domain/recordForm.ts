import * as v from 'valibot';

import type { CurrencyCode } from './currency';
import { isoDateSchema } from './dates';
import type { Language } from './language';
import { parseRecordAmount } from './money';
import { formatEditableMoney } from './numberFormat';
import {
  CATEGORIES,
  createTextSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_RECIPIENT_LENGTH,
  ZAKAT_TYPES,
  type RecordDraft,
} from './record';

/** The Editor's fields as the user typed them. */
export type RecordFormValues = Omit<RecordDraft, 'amount' | 'currency' | 'recipient'> & {
  amount: string;
  recipient: string;
};

type RecordFormOptions = { language: Language; currency: CurrencyCode; maximumDate: string };

/** An `amount` of 0 becomes an empty field. */
export function toFormValues(
  { amount, currency, recipient, ...fields }: RecordDraft,
  language: Language,
): RecordFormValues {
  return {
    ...fields,
    amount: amount === 0 ? '' : formatEditableMoney(amount, currency, language),
    recipient: recipient ?? '',
  };
}

/** Validates the form and converts it to a draft. The message of an `amount` issue is its AmountError. */
export function createRecordFormSchema({
  language,
  currency,
  maximumDate,
}: RecordFormOptions): v.GenericSchema<RecordFormValues, RecordDraft> {
  const amountSchema = v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseRecordAmount(dataset.value, language, currency);
      if (result.ok) return result.value;
      addIssue({ message: result.error });
      return NEVER;
    }),
  );

  return v.pipe(
    v.object({
      amount: amountSchema,
      category: v.picklist(CATEGORIES),
      zakatType: v.nullable(v.picklist(ZAKAT_TYPES)),
      calcSnapshotId: v.nullable(v.string()),
      date: v.pipe(isoDateSchema, v.maxValue(maximumDate)),
      recipient: v.pipe(createTextSchema(MAX_RECIPIENT_LENGTH), v.trim()),
      description: v.pipe(createTextSchema(MAX_DESCRIPTION_LENGTH), v.trim()),
    }),
    v.transform((values): RecordDraft => {
      const draft = { ...values, currency, recipient: values.recipient || null };
      return draft.category === 'zakat' ? draft : { ...draft, zakatType: null, calcSnapshotId: null };
    }),
  );
}
