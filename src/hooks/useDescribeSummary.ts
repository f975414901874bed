import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '@/domain/record';
import type { Summary, Total } from '@/domain/totals';

import { useFormat } from './useFormat';

/** The returned function puts a total and its exact split by category into words, for screen readers. */
export function useDescribeSummary(): (name: string, summary: Summary) => string {
  const { t } = useTranslation();
  const { formatStoredMoney } = useFormat();

  return (name, summary) => {
    const describeTotal = (label: string, { amount, count }: Total): string =>
      `${label}: ${formatStoredMoney(amount, summary.currency)}, ${t('common.recordCount', { count })}`;
    const categories = CATEGORIES.filter((category) => summary.byCategory[category].count > 0);
    return [
      describeTotal(name, summary),
      ...categories.map((category) =>
        describeTotal(t(`categories.${category}`), summary.byCategory[category]),
      ),
    ].join('. ');
  };
}
