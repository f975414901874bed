import { Big } from 'big.js';
import * as fc from 'fast-check';

import { calculateAgricultural } from '@/domain/zakat/agricultural';
import { calculateBusiness } from '@/domain/zakat/business';
import { calculateFitr } from '@/domain/zakat/fitr';
import { calculateIncome } from '@/domain/zakat/income';
import { calculateMaal } from '@/domain/zakat/maal';
import { getVerdict } from '@/domain/zakat/verdict';

import workedExamples from '../fixtures/worked-examples.json';

const CALCULATORS = {
  maal: calculateMaal,
  fitr: calculateFitr,
  agricultural: calculateAgricultural,
  business: calculateBusiness,
  income: calculateIncome,
};

/** Valid for both Maal and Business. */
const NO_WEALTH = {
  nisabBasis: 'gold',
  goldPricePerGram: '0',
  silverPricePerGram: '0',
  goldGrams: '0',
  silverGrams: '0',
  cash: '0',
  savings: '0',
  inventory: '0',
  receivables: '0',
  debts: '0',
  haulComplete: true,
} as const;

test.each(workedExamples)(
  'the published example $id gives its published answer',
  ({ type, inputs, expected }) => {
    expect(CALCULATORS[type](inputs)).toMatchObject(expected);
  },
);

describe.each([calculateMaal, calculateBusiness])('%p', (calculateZakat) => {
  const nisabArbitrary = fc
    .tuple(
      fc.constantFrom(['gold', 85] as const, ['silver', 595] as const),
      fc.integer({ min: 1, max: 10_000_000_000 }),
    )
    .map(([[nisabBasis, grams], minorUnits]) => {
      const price = new Big(minorUnits).div(100);
      return {
        nisab: price.times(grams),
        inputs: { ...NO_WEALTH, nisabBasis, [`${nisabBasis}PricePerGram`]: price.toFixed() },
      };
    });

  test('is due exactly at the nisab, for any price', () => {
    fc.assert(
      fc.property(
        nisabArbitrary,
        ({ nisab, inputs }) => calculateZakat({ ...inputs, cash: nisab.toFixed() }).due,
      ),
    );
  });

  test('is not due one minor unit below the nisab, for any price', () => {
    fc.assert(
      fc.property(
        nisabArbitrary,
        ({ nisab, inputs }) => !calculateZakat({ ...inputs, cash: nisab.minus('0.01').toFixed() }).due,
      ),
    );
  });

  test('keeps the result unrounded where floats would fall below the nisab', () => {
    expect(calculateZakat({ ...NO_WEALTH, goldPricePerGram: '60.09', cash: '5107.65' })).toMatchObject({
      due: true,
      zakat: '127.69125',
    });
  });

  test('needs no gold price on the silver basis', () => {
    const inputs = {
      ...NO_WEALTH,
      nisabBasis: 'silver',
      silverPricePerGram: '15000',
      cash: '10000000',
    } as const;
    expect(calculateZakat(inputs)).toMatchObject({ nisab: '8925000', zakat: '250000' });
  });

  test('is never due against a nisab of 0', () => {
    expect(calculateZakat({ ...NO_WEALTH, cash: '100' }).due).toBe(false);
  });

  test('is not due before the haul is complete', () => {
    const inputs = { ...NO_WEALTH, goldPricePerGram: '1', cash: '100', haulComplete: false };
    expect(calculateZakat(inputs)).toMatchObject({ due: false, zakat: '0', moneyValue: '0' });
  });

  test('deducts debts exactly, and owes nothing on a negative base', () => {
    expect(
      calculateZakat({ ...NO_WEALTH, goldPricePerGram: '1', cash: '9.57', debts: '10.51' }),
    ).toMatchObject({ base: '-0.94', zakat: '0' });
  });
});

test('Maal adds gold, silver, cash and savings', () => {
  const holdings = {
    goldGrams: '10',
    goldPricePerGram: '100',
    silverGrams: '100',
    silverPricePerGram: '2',
    cash: '30',
    savings: '4',
  };
  expect(calculateMaal({ ...NO_WEALTH, ...holdings }).base).toBe('1234');
});

test('Maal counts 100 g at 18 karat as 75 g', () => {
  expect(calculateMaal({ ...NO_WEALTH, goldGrams: '100', goldKarat: 18, goldPricePerGram: '1' }).base).toBe(
    '75',
  );
});

test('Fitr can use the amount per person that an authority set', () => {
  expect(calculateFitr({ peopleCount: 4, amountPerPerson: '47000' })).toMatchObject({
    zakat: '10',
    moneyValue: '188000',
  });
});

test.each([0, 51, 1.5])('Fitr rejects a peopleCount of %d', (peopleCount) => {
  expect(() => calculateFitr({ peopleCount, ricePricePerKg: '1' })).toThrow();
});

test.each([
  ['900', 'litre', '90'],
  ['899.99', 'litre', '0'],
  ['653', 'kg', '65.3'],
  ['652.99', 'kg', '0'],
] as const)('a rain-fed harvest of %s %s owes %s', (harvestQuantity, harvestUnit, zakat) => {
  expect(
    calculateAgricultural({ harvestQuantity, harvestUnit, unitPrice: '0', irrigationType: 'rain' }),
  ).toMatchObject({ zakat, unit: harvestUnit });
});

describe('income zakat', () => {
  test('prefers the published nisab to the gold nisab', () => {
    const inputs = {
      income: '10000000',
      incomePeriod: 'monthly',
      publishedNisab: '7640144',
      goldPricePerGram: '2400000',
    } as const;
    expect(calculateIncome(inputs)).toMatchObject({ nisab: '7640144', moneyValue: '250000' });
  });

  test.each([
    ['yearly', '204000000'],
    ['monthly', '17000000'],
  ] as const)('has a %s gold nisab of %s', (incomePeriod, nisab) => {
    expect(calculateIncome({ income: '0', incomePeriod, goldPricePerGram: '2400000' }).nisab).toBe(nisab);
  });
});

test.each([
  ['maal', { cash: '100' }, { status: 'missingInput', input: 'goldPrice' }],
  [
    'maal',
    { goldPricePerGram: '1', silverGrams: '5', cash: '100' },
    { status: 'missingInput', input: 'silverPrice' },
  ],
  [
    'maal',
    { nisabBasis: 'silver', silverPricePerGram: '1', goldGrams: '5' },
    { status: 'missingInput', input: 'goldPrice' },
  ],
  ['maal', { goldPricePerGram: '60.09', cash: '5107.64' }, { status: 'belowNisab', shortfall: '0.01' }],
  ['maal', { goldPricePerGram: '1', cash: '85', haulComplete: false }, { status: 'haulIncomplete' }],
  ['business', { cash: '100' }, { status: 'missingInput', input: 'goldPrice' }],
  ['business', { debts: '1' }, { status: 'debtsExceedAssets' }],
  ['income', { income: '100', incomePeriod: 'monthly' }, { status: 'missingInput', input: 'incomeNisab' }],
  ['fitr', { peopleCount: 1 }, { status: 'missingInput', input: 'ricePrice' }],
])('the verdict of %s with %j is %j', (type, overrides, expected) => {
  const inputs = { ...NO_WEALTH, ...overrides };
  expect(getVerdict({ type, inputs, currency: 'USD', result: CALCULATORS[type](inputs) })).toEqual(expected);
});
