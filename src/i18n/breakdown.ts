import { Big } from 'big.js';
import type { TFunction } from 'i18next';

import { getFractionDigits } from '@/domain/currency';
import type { Language } from '@/domain/language';
import { formatDecimal, formatPercentage } from '@/domain/numberFormat';
import { HARVEST_ZAKAT_RATES } from '@/domain/zakat/agricultural';
import { RICE_KG_PER_PERSON } from '@/domain/zakat/fitr';
import { getBasisPrice, NISAB_GRAMS, WEALTH_ZAKAT_RATE } from '@/domain/zakat/nisab';
import type { Calculation } from '@/domain/zakat/snapshot';

export type BreakdownRow = { label: string; value: string };

/** `formatMoney` takes a decimal string in major units, and may mask it. */
export type BreakdownContext = { t: TFunction; language: Language; formatMoney: (decimal: string) => string };

const QUANTITY_FRACTION_DIGITS = 2;

function formatQuantity(
  { t, language }: BreakdownContext,
  decimal: string,
  unit: 'gram' | 'kg' | 'litre',
): string {
  const roundedDecimal = new Big(decimal).round(QUANTITY_FRACTION_DIGITS).toFixed();
  return `${formatDecimal(roundedDecimal, language)} ${t(`units.${unit}`)}`;
}

/** Formats the base, the nisab or a shortfall, which are money or a harvest quantity. */
function formatBaseValue(context: BreakdownContext, { result }: Calculation, decimal: string): string {
  return result.unit === 'money'
    ? context.formatMoney(decimal)
    : formatQuantity(context, decimal, result.unit);
}

/** Rounds up, so that holding the figure shown is always enough to reach the nisab. */
export function formatThreshold(
  context: BreakdownContext,
  calculation: Calculation,
  decimal: string,
): string {
  const fractionDigits =
    calculation.result.unit === 'money' ? getFractionDigits(calculation.currency) : QUANTITY_FRACTION_DIGITS;
  return formatBaseValue(context, calculation, new Big(decimal).round(fractionDigits, Big.roundUp).toFixed());
}

/** Returns the rice or crop that is owed, such as "10 kg of rice". Zakat on money has none. */
export function describeOwedQuantity(
  context: BreakdownContext,
  { type, result }: Calculation,
): string | undefined {
  if (result.unit === 'money' || !result.due) return undefined;
  const quantity = formatQuantity(context, result.zakat, result.unit);
  return context.t(type === 'fitr' ? 'breakdown.riceOwed' : 'breakdown.cropOwed', { quantity });
}

function getNisabLabel(context: BreakdownContext, { type, inputs }: Calculation): string {
  const { t, formatMoney } = context;
  const formatProduct = (grams: string, price: string): string =>
    `${formatQuantity(context, grams, 'gram')} × ${formatMoney(price)}`;

  if (type === 'maal' || type === 'business') {
    return t('breakdown.nisabFormula', {
      formula: formatProduct(NISAB_GRAMS[inputs.nisabBasis], getBasisPrice(inputs)),
    });
  }
  if (type !== 'income') return t('breakdown.nisab');
  if (new Big(inputs.publishedNisab).gt(0)) return t('breakdown.publishedNisab');
  const formula = formatProduct(NISAB_GRAMS.gold, inputs.goldPricePerGram);
  return t(inputs.incomePeriod === 'monthly' ? 'breakdown.monthlyNisabFormula' : 'breakdown.nisabFormula', {
    formula,
  });
}

/** Returns the row that prices the rice or crop, once there is a price. */
function getValueRows(
  { formatMoney }: BreakdownContext,
  { result }: Calculation,
  quantityText: string,
  price: string,
): BreakdownRow[] {
  if (new Big(result.moneyValue).eq(0)) return [];
  return [{ label: `${quantityText} × ${formatMoney(price)}`, value: formatMoney(result.moneyValue) }];
}

export function getBreakdownRows(context: BreakdownContext, calculation: Calculation): BreakdownRow[] {
  const { t, language } = context;
  const { type, inputs, result } = calculation;

  if (type === 'fitr') {
    const people = t('breakdown.peopleCount', { count: inputs.peopleCount });
    const rice = formatQuantity(context, result.zakat, 'kg');
    const riceRow = {
      label: `${people} × ${formatQuantity(context, RICE_KG_PER_PERSON, 'kg')}`,
      value: rice,
    };
    return inputs.amountPerPerson === undefined
      ? [riceRow, ...getValueRows(context, calculation, rice, inputs.ricePricePerKg)]
      : [riceRow, ...getValueRows(context, calculation, people, inputs.amountPerPerson)];
  }

  const baseRow = {
    label: t(`breakdown.base.${type}`),
    value: formatBaseValue(context, calculation, result.base),
  };
  if (result.nisab === '0') return [baseRow];

  const rate = type === 'agricultural' ? HARVEST_ZAKAT_RATES[inputs.irrigationType] : WEALTH_ZAKAT_RATE;
  const rows = [
    baseRow,
    {
      label: getNisabLabel(context, calculation),
      value: formatThreshold(context, calculation, result.nisab),
    },
    { label: t('breakdown.rate'), value: formatPercentage(rate, language) },
  ];
  if (type !== 'agricultural') return rows;
  const crop = formatQuantity(context, result.zakat, inputs.harvestUnit);
  return [...rows, ...getValueRows(context, calculation, crop, inputs.unitPrice)];
}
