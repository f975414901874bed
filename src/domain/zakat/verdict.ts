import { Big } from 'big.js';

import type { Calculation } from './snapshot';

type MissingInput =
  'goldPrice' | 'silverPrice' | 'incomeNisab' | 'ricePrice' | 'amountPerPerson' | 'cropPrice';

export type Verdict =
  | { status: 'due' | 'haulIncomplete' | 'debtsExceedAssets' }
  | { status: 'belowNisab'; shortfall: string }
  | { status: 'missingInput'; input: MissingInput };

function isZero(decimal: string): boolean {
  return new Big(decimal).eq(0);
}

function findMissingInput({ type, inputs, result }: Calculation): MissingInput | null {
  switch (type) {
    case 'business':
      // Negative net assets are below the nisab at any price.
      return isZero(result.nisab) && new Big(result.base).gte(0) ? `${inputs.nisabBasis}Price` : null;
    case 'maal':
      if (isZero(result.nisab)) return `${inputs.nisabBasis}Price`;
      if (!isZero(inputs.goldGrams) && isZero(inputs.goldPricePerGram)) return 'goldPrice';
      return !isZero(inputs.silverGrams) && isZero(inputs.silverPricePerGram) ? 'silverPrice' : null;
    case 'income':
      return isZero(result.nisab) ? 'incomeNisab' : null;
    case 'agricultural':
      return result.due && isZero(inputs.unitPrice) ? 'cropPrice' : null;
    case 'fitr':
      if (!isZero(result.moneyValue)) return null;
      return inputs.amountPerPerson === undefined ? 'ricePrice' : 'amountPerPerson';
  }
}

/** Explains the result: that a sum is due, why none is, or which input it still needs. */
export function getVerdict(calculation: Calculation): Verdict {
  const input = findMissingInput(calculation);
  if (input) return { status: 'missingInput', input };

  const { due, base, nisab } = calculation.result;
  if (due) return { status: 'due' };
  if (new Big(base).lt(0)) return { status: 'debtsExceedAssets' };
  const shortfall = new Big(nisab).minus(base);
  return shortfall.gt(0)
    ? { status: 'belowNisab', shortfall: shortfall.toFixed() }
    : { status: 'haulIncomplete' };
}
