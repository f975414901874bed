import * as fc from 'fast-check';

import { getMonthRange, getYearRange } from '@/domain/calendarYear';
import { countDaysBetween, formatDate, isIsoDate } from '@/domain/dates';
import { fromHijriDate, toHijriDate } from '@/domain/hijri';
import { getPeriodRange } from '@/domain/periods';

import { dateArbitrary } from '../support/arbitraries';

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
] as const)('the %s of %s runs from %s to %s', (period, isoDate, start, end) => {
  expect(getPeriodRange(period, isoDate)).toEqual({ start, end });
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '1899-12-31', '2027-01-01T00:00'])(
  '%s is not an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test('a daylight saving change does not affect a day count', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test('dates use Indonesian month names', () => {
  expect(formatDate('2027-08-17', 'id', 'long')).toBe('17 Agustus 2027');
});

describe('Hijri dates', () => {
  test.each([
    [-2, 12],
    [0, 14],
    [2, 16],
  ])('an offset of %i makes 22 January 2027 day %i of Sha‘ban 1448', (dayOffset, day) => {
    expect(toHijriDate('2027-01-22', dayOffset)).toEqual({ year: 1448, month: 8, day });
  });

  test('fromHijriDate reverses toHijriDate', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -2, max: 2 }), (isoDate, dayOffset) => {
        expect(fromHijriDate(toHijriDate(isoDate, dayOffset), dayOffset)).toBe(isoDate);
      }),
    );
  });

  test('Ramadan 1448 runs from 8 February to 8 March 2027', () => {
    expect(getMonthRange({ calendar: 'hijri', year: 1448 }, 9, 0)).toEqual({
      start: '2027-02-08',
      end: '2027-03-08',
    });
  });

  test('the year 1448 runs from 16 June 2026 to 5 June 2027', () => {
    expect(getYearRange({ calendar: 'hijri', year: 1448 }, 0)).toEqual({
      start: '2026-06-16',
      end: '2027-06-05',
    });
  });
});
