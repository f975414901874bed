import type { CurrencyCode } from './currency';
import type { Category } from './record';

/** `amount` is in minor units. */
export type Total = { amount: bigint; count: number };
type CurrencyTotal = Total & { currency: CurrencyCode };
export type CategoryTotal = CurrencyTotal & { category: Category };
/** `month` is 'YYYY-MM'. */
export type MonthTotal = CategoryTotal & { month: string };
/** `category` is that of the recipient's largest record. */
export type RecipientTotal = CategoryTotal & { recipient: string | null };

/** The totals of one currency. */
export type Summary = CurrencyTotal & { byCategory: Record<Category, Total> };

function addTotals(totals: Total[]): Total {
  return totals.reduce(
    (sum, { amount, count }) => ({ amount: sum.amount + amount, count: sum.count + count }),
    {
      amount: 0n,
      count: 0,
    },
  );
}

export function countRecords(totals: Total[]): number {
  return totals.reduce((recordCount, { count }) => recordCount + count, 0);
}

export function summarizeCurrency(totals: CategoryTotal[], currency: CurrencyCode): Summary {
  const currencyTotals = totals.filter((total) => total.currency === currency);
  const sumCategory = (category: Category): Total =>
    addTotals(currencyTotals.filter((total) => total.category === category));
  return {
    ...addTotals(currencyTotals),
    currency,
    byCategory: { zakat: sumCategory('zakat'), infaq: sumCategory('infaq'), sadaqah: sumCategory('sadaqah') },
  };
}

/** Returns one summary for each currency in `totals`, the currency with the most records first. */
export function summarizeCurrencies(totals: CategoryTotal[]): Summary[] {
  return [...new Set(totals.map((total) => total.currency))]
    .map((currency) => summarizeCurrency(totals, currency))
    .sort((first, second) => second.count - first.count);
}
