import * as v from 'valibot';

import { currencySchema } from './currency';
import { isoDateSchema, timestampSchema } from './dates';
import { getMaxMinorUnits } from './money';

export const CATEGORIES = ['zakat', 'infaq', 'sadaqah'] as const;
export type Category = (typeof CATEGORIES)[number];

export const ZAKAT_TYPES = ['maal', 'fitr', 'agricultural', 'business', 'income'] as const;
export type ZakatType = (typeof ZAKAT_TYPES)[number];

export const MAX_RECIPIENT_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 1000;

export type TextError = 'tooLong' | 'unstorableCharacter';

/** Counts code points, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function findTextError(text: string, maxLength: number): TextError | null {
  if (text.length > maxLength && countCharacters(text) > maxLength) return 'tooLong';
  // The SQLite bindings end a string at NUL, which would drop the rest of the text.
  return text.includes('\0') ? 'unstorableCharacter' : null;
}

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.custom<string>((value) => typeof value === 'string' && findTextError(value, maxLength) === null);
}

export const idSchema = v.pipe(v.string(), v.uuid());

export const givingRecordSchema = v.pipe(
  v.object({
    id: idSchema,
    category: v.picklist(CATEGORIES),
    zakatType: v.nullable(v.picklist(ZAKAT_TYPES)),
    /** Minor units of `currency`. */
    amount: v.pipe(v.number(), v.integer(), v.minValue(1)),
    currency: currencySchema,
    date: isoDateSchema,
    recipient: v.nullable(createTextSchema(MAX_RECIPIENT_LENGTH)),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    calcSnapshotId: v.nullable(idSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check((record) => record.amount <= getMaxMinorUnits(record.currency), 'amount exceeds MAX_AMOUNT'),
  v.check(
    (record) => record.category === 'zakat' || (record.zakatType === null && record.calcSnapshotId === null),
    'zakatType and calcSnapshotId require category "zakat"',
  ),
);

export type GivingRecord = v.InferOutput<typeof givingRecordSchema>;

/** The fields of a record that the user chooses. */
export type RecordDraft = Omit<GivingRecord, 'id' | 'createdAt' | 'updatedAt'>;

/** Returns a draft with the details of `record`, dated `currentDate` and linked to no calculation. */
export function duplicateRecord(record: GivingRecord, currentDate: string): RecordDraft {
  const { category, zakatType, amount, currency, recipient, description } = record;
  return {
    category,
    zakatType,
    amount,
    currency,
    recipient,
    description,
    date: currentDate,
    calcSnapshotId: null,
  };
}

export function createRecord(draft: RecordDraft, id: string, timestamp: string): GivingRecord {
  return { ...draft, id, createdAt: timestamp, updatedAt: timestamp };
}

export function getFirstLine(text: string): string {
  return text.split('\n', 1).join('');
}
