import * as fc from 'fast-check';

import { parseAmount } from '@/domain/amount';
import { parseRecordAmount, toMinorUnits } from '@/domain/money';
import { formatCompactMoney, formatEditableMoney, formatMoney } from '@/domain/numberFormat';

import { languageArbitrary, moneyArbitrary } from '../support/arbitraries';

describe('parseAmount', () => {
  test.each([
    ['en', '50000', 2, '50000'],
    ['en', '50,000', 2, '50000'],
    ['id', '1.500.000', 2, '1500000'],
    ['en', '14,99', 2, '14.99'],
    ['id', '85.5', 3, '85.5'],
    ['id', '85,5', 3, '85.5'],
    ['id', '0.125', 3, '0.125'],
    ['id', '4,250', 3, '4.25'],
    ['id', 'Rp50.000,-', 2, '50000'],
    ['id', 'Rp. 500', 2, '500'],
    ['en', '$.50', 2, '0.5'],
    ['en', '15,00,000', 2, '1500000'],
    ['en', '1500.00', 0, '1500'],
  ] as const)('in %s reads %s with %i decimals as %s', (language, text, fractionDigits, value) => {
    expect(parseAmount(text, { language, fractionDigits })).toEqual({ ok: true, value });
  });

  test.each([
    ['id', '4.250', 3],
    ['en', '1,250', 3],
    ['en', '50.000', 2],
    ['id', '50,000', 2],
  ] as const)('in %s calls %s with %i decimals ambiguous', (language, text, fractionDigits) => {
    expect(parseAmount(text, { language, fractionDigits })).toEqual({
      ok: false,
      error: 'ambiguousSeparator',
    });
  });
});

describe.each(['en', 'id'] as const)('parseRecordAmount in %s', (language) => {
  test.each([
    ['Rp 1.500.000,00', 1_500_000_00],
    ['1,500,000.00', 1_500_000_00],
    ['1 500 000', 1_500_000_00],
    ['1\u00a0500\u202f000 IDR', 1_500_000_00],
    ['٥٠٠٠٠', 50_000_00],
    ['۱۲٫۵', 12_50],
    ['14,', 14_00],
    ['19.99', 19_99],
    ['1000000000000', 1_000_000_000_000_00],
  ])('reads %s as %i minor units', (text, value) => {
    expect(parseRecordAmount(text, language, 'IDR')).toEqual({ ok: true, value });
  });

  test.each([
    [' ', 'empty'],
    ['-50', 'negative'],
    ['(50)', 'negative'],
    ['50abc', 'invalidCharacter'],
    ['50rb', 'invalidCharacter'],
    ['1e5', 'invalidCharacter'],
    ['1,2,3', 'invalidGrouping'],
    ['1.5000', 'tooManyDecimals'],
    ['0', 'zero'],
    ['1000000000001', 'tooLarge'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseRecordAmount(text, language, 'IDR')).toEqual({ ok: false, error });
  });
});

test('KWD has three decimals', () => {
  expect(parseRecordAmount('1.250', 'en', 'KWD')).toEqual({ ok: true, value: 1250 });
});

test('JPY has no decimals', () => {
  expect(parseRecordAmount('1.5', 'en', 'JPY')).toEqual({ ok: false, error: 'tooManyDecimals' });
});

test.each([
  ['14.875', '1488'],
  ['14.865', '1487'],
  ['14.8749', '1487'],
])('toMinorUnits rounds %s half up to %s', (decimal, expected) => {
  expect(String(toMinorUnits(decimal, 'USD'))).toBe(expected);
});

test.each([
  [50_000_00, 'IDR', 'en', 'Rp50,000'],
  [1_500_000_00, 'IDR', 'id', 'Rp1.500.000'],
  [12_50, 'USD', 'en', '$12.50'],
  [-94, 'USD', 'en', '-$0.94'],
  [1250, 'KWD', 'id', 'KWD\u00a01,250'],
  [1000, 'JPY', 'en', '¥1,000'],
] as const)('formatMoney shows %i %s in %s as %s', (minorUnits, currency, language, expected) => {
  expect(formatMoney(minorUnits, currency, language)).toBe(expected);
});

test.each([
  [8_450_000_00, 'en', '8.45M'],
  [999_999_00, 'en', '999K'],
  [3_650_000_00, 'id', '3,65\u00a0jt'],
  [999_50, 'en', '999.50'],
] as const)('formatCompactMoney shows %i in %s as %s', (minorUnits, language, expected) => {
  expect(formatCompactMoney(BigInt(minorUnits), 'IDR', language)).toBe(expected);
});

test.each([formatMoney, formatEditableMoney])('parsing reverses %p for any amount', (formatAmount) => {
  fc.assert(
    fc.property(moneyArbitrary, languageArbitrary, ({ amount, currency }, language) => {
      expect(parseRecordAmount(formatAmount(amount, currency, language), language, currency)).toEqual({
        ok: true,
        value: amount,
      });
    }),
    { numRuns: 1000 },
  );
});
