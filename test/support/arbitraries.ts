import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { LANGUAGES } from '@/domain/language';
import { getMaxMinorUnits } from '@/domain/money';
import { CATEGORIES, ZAKAT_TYPES } from '@/domain/record';

import { buildRecord, CURRENT_DATE } from './builders';

export const languageArbitrary = fc.constantFrom(...LANGUAGES);

export const moneyArbitrary = fc.constantFrom('IDR', 'USD', 'JPY', 'KWD').chain((currency) =>
  fc.record({
    currency: fc.constant(currency),
    amount: fc.integer({ min: 1, max: getMaxMinorUnits(currency) }),
  }),
);

export const dateArbitrary = fc.nat(800).map((dayCount) => addDays(CURRENT_DATE, -dayCount));

const characterArbitrary = fc.oneof(
  fc.constantFrom(...'=+-@\'",;%_\\ \t\r\n<>ص🌙'),
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
);
const textArbitrary = fc.string({ unit: characterArbitrary });

const recordArbitrary = fc
  .record({
    money: moneyArbitrary,
    category: fc.constantFrom(...CATEGORIES),
    zakatType: fc.constantFrom(null, ...ZAKAT_TYPES),
    date: dateArbitrary,
    recipient: textArbitrary,
    description: textArbitrary,
  })
  .map(({ money, zakatType, recipient, ...fields }) =>
    buildRecord({
      ...fields,
      ...money,
      zakatType: fields.category === 'zakat' ? zakatType : null,
      recipient: recipient || null,
    }),
  );

export const recordsArbitrary = fc.array(recordArbitrary, { maxLength: 40, size: 'max' });
