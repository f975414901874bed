import {
  createHaulFromHijriDay,
  createHaulFromNisabDate,
  getHaulDate,
  getHaulYear,
  getNextHaulYear,
} from '@/domain/haul';
import { selectReminder } from '@/domain/reminders';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import {
  calculateBalance,
  createPaymentPrefill,
  findRepeatedSnapshot,
  listPayableBalances,
} from '@/domain/zakat/balance';

import { buildRecord, buildSnapshot } from '../support/builders';

/** 14 Sha‘ban 1448 is 22 January 2027. Its haul year starts on 23 December 2026. */
const HAUL = { month: 8, day: 14, firstYear: 1448 };

function buildBalance(snapshot, paidAmounts: number[]) {
  return calculateBalance(
    snapshot,
    paidAmounts.map((amount) => buildRecord({ amount, calcSnapshotId: snapshot.id })),
  );
}

describe('the haul', () => {
  test('falls on day 29 when its month has no day 30', () => {
    expect(getHaulDate({ month: 9, day: 30 }, 1448, 0)).toBe('2027-03-08');
  });

  test.each([
    ['2027-01-22', 1448],
    ['2027-01-23', 1449],
  ])('on %s is next in %i', (currentDate, year) => {
    expect(getNextHaulYear(HAUL, currentDate, 0)).toBe(year);
  });

  test('first completes a lunar year after wealth reached the nisab', () => {
    expect(getNextHaulYear(createHaulFromNisabDate('2027-01-22', 0), '2027-01-22', 0)).toBe(1449);
  });

  test('set as a Hijri day that has passed first completes next year', () => {
    expect(createHaulFromHijriDay({ month: 8, day: 13 }, '2027-01-22', 0).firstYear).toBe(1449);
  });

  test.each([
    ['2026-12-22', 1447],
    ['2026-12-23', 1448],
    ['2027-11-01', 1448],
  ])('puts %s in haul year %i', (isoDate, year) => {
    expect(getHaulYear(HAUL, isoDate, 0)).toBe(year);
  });
});

describe('a balance of Rp2,500,000', () => {
  test.each([
    [[], 2_500_000_00],
    [[1_000_000_00, 500_000_00], 1_000_000_00],
    [[3_000_000_00], 0],
  ])('with payments %j has %i left', (paidAmounts, expected) => {
    expect(Number(buildBalance(buildSnapshot(), paidAmounts).remainingAmount)).toBe(expected);
  });

  test('ignores a record that is linked to another calculation', () => {
    const payment = buildRecord({ calcSnapshotId: buildSnapshot().id });
    expect(Number(calculateBalance(buildSnapshot(), [payment]).amountPaid)).toBe(0);
  });
});

test('paying the prefill settles a result that has a fraction of a minor unit', () => {
  const snapshot = buildSnapshot({ cash: '100000000.10' });
  const { amount } = createPaymentPrefill(buildBalance(snapshot, []));
  expect(Number(buildBalance(snapshot, [amount]).remainingAmount)).toBe(0);
});

test('a record can count only towards unpaid calculations in its currency', () => {
  const unpaid = buildBalance(buildSnapshot(), []);
  const balances = [
    unpaid,
    buildBalance(buildSnapshot(), [2_500_000_00]),
    buildBalance(buildSnapshot({ currency: 'USD' }), []),
  ];
  expect(listPayableBalances(balances, { currency: 'IDR' }).map(({ snapshot }) => snapshot)).toEqual([
    unpaid.snapshot,
  ]);
});

describe('a new Maal calculation on 22 January 2027', () => {
  test.each([
    ['repeats one in its haul year', HAUL, { date: '2026-12-23' }, true],
    ['does not repeat one in the haul year before', HAUL, { date: '2026-12-22' }, false],
    ['repeats one in its Hijri year if no haul is set', null, { date: '2026-06-16' }, true],
    ['does not repeat one in the Hijri year before', null, { date: '2026-06-15' }, false],
    ['does not repeat one in another currency', HAUL, { currency: 'USD' }, false],
    ['does not repeat a Business calculation', HAUL, { type: 'business' }, false],
  ])('%s', (_title, haul, overrides, isRepeated) => {
    const stored = buildSnapshot(overrides);
    expect(findRepeatedSnapshot([stored], buildSnapshot(), { haul, hijriDayOffset: 0 }) === stored).toBe(
      isRepeated,
    );
  });
});

test('a second income calculation repeats nothing', () => {
  const income = buildSnapshot({ type: 'income' });
  expect(findRepeatedSnapshot([income], income, DEFAULT_SETTINGS)).toBeUndefined();
});

describe('reminders', () => {
  function getReminderType(currentDate: string, { settings = {}, ...inputs } = {}) {
    const defaults = { snapshots: [], isFitrRecorded: false, oldestChangedAt: null };
    return selectReminder({
      ...defaults,
      ...inputs,
      currentDate,
      settings: { ...DEFAULT_SETTINGS, ...settings },
    })?.type;
  }

  test.each([
    ['2026-12-22', undefined],
    ['2026-12-23', 'haul'],
    ['2027-02-01', 'haul'],
  ])('on %s the haul gives %s', (currentDate, expected) => {
    expect(getReminderType(currentDate, { settings: { haul: HAUL } })).toBe(expected);
  });

  test.each([
    ['2027-01-21', 'haul'],
    ['2027-01-22', undefined],
  ])('a Maal calculation saved on %s leaves %s', (date, expected) => {
    expect(
      getReminderType('2027-01-23', { settings: { haul: HAUL }, snapshots: [buildSnapshot({ date })] }),
    ).toBe(expected);
  });

  test.each([
    ['2027-01-01', '2027-01-21', undefined],
    ['2027-01-01', '2027-01-22', 'haul'],
    ['2027-01-22', '2027-01-23', undefined],
    ['2027-01-22', '2028-01-01', 'haul'],
  ])('the haul dismissed on %s gives on %s: %s', (haulReminderDismissedOn, currentDate, expected) => {
    expect(getReminderType(currentDate, { settings: { haul: HAUL, haulReminderDismissedOn } })).toBe(
      expected,
    );
  });

  test.each([
    ['2027-02-07', undefined],
    ['2027-02-08', 'fitr'],
    ['2027-03-09', 'fitr'],
    ['2027-03-10', undefined],
  ])('on %s the Fitr season gives %s', (currentDate, expected) => {
    expect(getReminderType(currentDate)).toBe(expected);
  });

  test.each([
    ['2027-02-08', undefined],
    ['2026-03-01', 'fitr'],
  ])('Fitr dismissed on %s gives in Ramadan 2027: %s', (fitrReminderDismissedOn, expected) => {
    expect(getReminderType('2027-02-20', { settings: { fitrReminderDismissedOn } })).toBe(expected);
  });

  test('Fitr ends once it is recorded', () => {
    expect(getReminderType('2027-02-20', { isFitrRecorded: true })).toBeUndefined();
  });

  test.each([
    ['2026-10-30', null, undefined],
    ['2026-10-31', null, 'backup'],
    ['2026-11-29', '2026-10-31', undefined],
    ['2026-11-30', '2026-10-31', 'backup'],
  ])(
    'a change of 1 October gives on %s, dismissed on %s: %s',
    (currentDate, backupReminderDismissedOn, expected) => {
      const oldestChangedAt = new Date('2026-10-01T12:00').toISOString();
      expect(getReminderType(currentDate, { oldestChangedAt, settings: { backupReminderDismissedOn } })).toBe(
        expected,
      );
    },
  );
});
