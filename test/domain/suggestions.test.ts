import { searchCurrencies } from '@/domain/currency';
import { suggestAmounts, suggestCategory, suggestRecipients } from '@/domain/suggestions';

import { buildRecord } from '../support/builders';

test.each([
  [[], 'sadaqah'],
  [['zakat'], 'sadaqah'],
  [['zakat', 'infaq', 'sadaqah'], 'infaq'],
])('after %j the suggested category is %s', (categories, expected) => {
  expect(suggestCategory(categories.map((category) => buildRecord({ category })))).toBe(expected);
});

test('the four most frequent amounts are suggested, smallest first', () => {
  const records = [9, 4, 4, 3, 3, 2, 2, 1, 1].map((amount) => buildRecord({ amount }));
  expect(suggestAmounts(records, 'IDR')).toEqual([1, 2, 3, 4]);
});

test('amounts of zakat or of another currency are not suggested', () => {
  expect(
    suggestAmounts([buildRecord({ category: 'zakat' }), buildRecord({ currency: 'USD' })], 'IDR'),
  ).toEqual([]);
});

test('recipients that contain the typed text are suggested once', () => {
  const records = ['Food bank', null, 'Mosque', 'Food bank'].map((recipient) => buildRecord({ recipient }));
  expect(suggestRecipients(records, 'BANK')).toEqual(['Food bank']);
});

test('a currency is found by its name in either language', () => {
  expect(searchCurrencies('riyal arab')).toEqual(['SAR']);
});
