import { useTranslation } from 'react-i18next';

import { getMaxMinorUnits, toMinorUnits } from '@/domain/money';
import { formatMoney } from '@/domain/numberFormat';
import { getAmountDue } from '@/domain/zakat/balance';
import type { Calculation } from '@/domain/zakat/snapshot';
import { getVerdict } from '@/domain/zakat/verdict';
import {
  describeOwedQuantity,
  formatThreshold,
  getBreakdownRows,
  type BreakdownContext,
  type BreakdownRow,
} from '@/i18n/breakdown';

import { useFormat } from '../useFormat';

/** What the result panel shows. Without `amountText` there is no verdict yet. */
export type ResultSummary = {
  amountText?: string;
  badge?: { label: string; tone: 'success' | 'neutral' };
  explanation?: string;
  rows: BreakdownRow[];
  owedQuantity?: string;
  canPayNow?: boolean;
  canPayLater?: boolean;
};

function checkRecordLimits({ t }: BreakdownContext, calculation: Calculation): Partial<ResultSummary> {
  const amountDue = getAmountDue(calculation);
  if (amountDue === 0n) return { explanation: t('calculators.tooSmall') };
  if (amountDue > getMaxMinorUnits(calculation.currency))
    return { explanation: t('calculators.tooLarge'), canPayLater: true };
  return { canPayNow: true, canPayLater: true };
}

export function useResultSummary(calculation: Calculation, hasFieldError: boolean): ResultSummary {
  const { t } = useTranslation();
  const { language } = useFormat();
  if (hasFieldError) return { explanation: t('calculators.fixFields'), rows: [] };

  const { currency, result } = calculation;
  const context: BreakdownContext = {
    t,
    language,
    formatMoney: (decimal) => formatMoney(toMinorUnits(decimal, currency), currency, language),
  };
  const verdict = getVerdict(calculation);
  const rows = getBreakdownRows(context, calculation);
  const owedQuantity = describeOwedQuantity(context, calculation);
  const dueBadge = { label: owedQuantity ?? t('calculators.due'), tone: 'success' } as const;

  if (verdict.status === 'missingInput') {
    const explanation = t(`calculators.missing.${verdict.input}`);
    // The rice or crop owed does not depend on its price.
    return owedQuantity ? { explanation, rows, badge: dueBadge } : { explanation, rows: [] };
  }

  const amountText = context.formatMoney(result.moneyValue);
  if (verdict.status === 'due')
    return { amountText, rows, badge: dueBadge, owedQuantity, ...checkRecordLimits(context, calculation) };

  const explanation =
    verdict.status === 'belowNisab'
      ? t('calculators.belowNisab', { shortfall: formatThreshold(context, calculation, verdict.shortfall) })
      : t(`calculators.${verdict.status}`);
  return { amountText, rows, explanation, badge: { label: t('calculators.notDue'), tone: 'neutral' } };
}
