import * as fc from 'fast-check';

import { readYearInsights } from '@/db/insightsRepository';
import { sumByMonth, sumByPeriod, sumByRecipient } from '@/db/totalsRepository';
import { ALL_DATES } from '@/domain/dates';
import { countRecords } from '@/domain/totals';

import { dateArbitrary, recordsArbitrary } from '../support/arbitraries';
import { buildRecord } from '../support/builders';
import { createTestDatabase } from '../support/testDatabase';

/** The sums are text, because Jest cannot report a failure that holds a bigint. */
function sumPlainly(rows) {
  const sums = {};
  for (const { currency, category, amount } of rows) {
    const key = `${currency} ${category}`;
    sums[key] = String(BigInt(sums[key] ?? 0) + BigInt(amount));
  }
  return sums;
}

test('the SQL totals equal a plain sum for any records and range', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, dateArbitrary, dateArbitrary, async (records, ...dates) => {
      const [start, end] = dates.sort();
      const { connection } = await createTestDatabase({ records });
      const expected = sumPlainly(records.filter(({ date }) => date >= start && date <= end));
      expect(sumPlainly(await sumByMonth(connection, { range: { start, end } }))).toEqual(expected);
    }),
  );
});

test.each([
  [91, 999_999_999_999_99, '9099999999999909'],
  [10_000, 1_000_000_000_000_000, '10000000000000000000'],
])('%i records of %i have the exact total %s', async (length, amount, expected) => {
  const { connection } = await createTestDatabase({
    records: Array.from({ length }, () => buildRecord({ amount })),
  });
  const [total] = await sumByMonth(connection, { range: ALL_DATES });
  expect(String(total.amount)).toBe(expected);
});

test('on Sunday 3 January, the week reaches into the year before', async () => {
  const { connection } = await createTestDatabase({
    records: ['2026-12-27', '2026-12-28', '2027-01-03'].map((date) => buildRecord({ date })),
  });
  const { week, month, year, all } = await sumByPeriod(connection, '2027-01-03');
  expect([week, month, year, all].map(countRecords)).toEqual([2, 1, 1, 3]);
});

test('recipients are merged across letter case, largest total first', async () => {
  const { connection } = await createTestDatabase({
    records: ['Clinic', 'Mosque', 'MOSQUE'].map((recipient) => buildRecord({ recipient })),
  });
  const totals = await sumByRecipient(connection, { range: ALL_DATES });
  expect(totals.map(({ recipient, amount }) => `${recipient.toLowerCase()} ${amount}`)).toEqual([
    'mosque 10000000',
    'clinic 5000000',
  ]);
});

test('a Hijri year splits its records at the Hijri month boundary', async () => {
  const { connection } = await createTestDatabase({
    records: ['2027-02-07', '2027-02-08', '2027-03-08'].map((date) => buildRecord({ date })),
  });
  const { months } = await readYearInsights(connection, { calendar: 'hijri', year: 1448 }, 0);
  expect(months.map(({ totals }) => countRecords(totals))).toEqual([0, 0, 0, 0, 0, 0, 0, 1, 2, 0, 0, 0]);
});
