import type { CurrencyCode } from '../currency';
import { getHaulYear } from '../haul';
import { getMaxMinorUnits, toMinorUnits } from '../money';
import type { GivingRecord, RecordDraft, ZakatType } from '../record';
import type { Settings } from '../settings';
import type { Calculation, CalcSnapshot } from './snapshot';

/** Amounts are in minor units of the snapshot's currency. */
export type ZakatBalance = {
  snapshot: CalcSnapshot;
  payments: GivingRecord[];
  amountDue: bigint;
  amountPaid: bigint;
  remainingAmount: bigint;
};

type HaulSettings = Pick<Settings, 'haul' | 'hijriDayOffset'>;

/** The one rounding of a result: it is what is shown, prefilled and owed. */
export function getAmountDue({ result, currency }: Calculation): bigint {
  return toMinorUnits(result.moneyValue, currency);
}

export function calculateBalance(snapshot: CalcSnapshot, records: GivingRecord[]): ZakatBalance {
  const payments = records.filter((record) => record.calcSnapshotId === snapshot.id);
  const amountDue = getAmountDue(snapshot);
  const amountPaid = payments.reduce((sum, payment) => sum + BigInt(payment.amount), 0n);
  return {
    snapshot,
    payments,
    amountDue,
    amountPaid,
    remainingAmount: amountPaid < amountDue ? amountDue - amountPaid : 0n,
  };
}

function requiresHaul(type: ZakatType): boolean {
  return type === 'maal' || type === 'business';
}

/** Returns the haul year of a Maal or Business calculation, and the Hijri year of any other. */
export function getZakatYear(snapshot: CalcSnapshot, { haul, hijriDayOffset }: HaulSettings): number {
  return getHaulYear(requiresHaul(snapshot.type) ? haul : null, snapshot.date, hijriDayOffset);
}

/** Finds the stored calculation that `candidate` repeats. Its payments can carry over only within one currency. */
export function findRepeatedSnapshot(
  snapshots: CalcSnapshot[],
  candidate: CalcSnapshot,
  settings: HaulSettings,
): CalcSnapshot | undefined {
  if (!requiresHaul(candidate.type)) return undefined;
  return snapshots.find(
    (snapshot) =>
      snapshot.type === candidate.type &&
      snapshot.currency === candidate.currency &&
      getZakatYear(snapshot, settings) === getZakatYear(candidate, settings),
  );
}

/** Returns the balance that `snapshot` will have once it is stored. It inherits the payments of the one it replaces. */
export function projectBalance(balances: ZakatBalance[], snapshot: CalcSnapshot): ZakatBalance {
  const payments = balances.flatMap((balance) => balance.payments);
  return calculateBalance(snapshot, payments);
}

type PaymentContext = {
  currency: CurrencyCode;
  linkedSnapshotId?: string | null;
  pendingSnapshot?: CalcSnapshot;
};

/** Returns what a record can count towards: the unpaid calculations in its currency, and its own calculation. */
export function listPayableBalances(
  balances: ZakatBalance[],
  { currency, linkedSnapshotId, pendingSnapshot }: PaymentContext,
): ZakatBalance[] {
  const storedBalances = balances
    .filter(({ snapshot }) => snapshot.currency === currency && snapshot.id !== pendingSnapshot?.id)
    .filter(({ snapshot, remainingAmount }) => remainingAmount > 0n || snapshot.id === linkedSnapshotId);
  return pendingSnapshot ? [projectBalance(balances, pendingSnapshot), ...storedBalances] : storedBalances;
}

/** Prefills a payment of what remains, up to the largest amount of one record. */
export function createPaymentPrefill({ snapshot, remainingAmount }: ZakatBalance): Partial<RecordDraft> {
  return {
    category: 'zakat',
    zakatType: snapshot.type,
    amount: Math.min(Number(remainingAmount), getMaxMinorUnits(snapshot.currency)),
    currency: snapshot.currency,
    calcSnapshotId: snapshot.id,
  };
}
