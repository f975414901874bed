import { useTranslation } from 'react-i18next';

import { getZakatYear, type ZakatBalance } from '@/domain/zakat/balance';
import { useSettingsStore } from '@/state/settingsStore';

import { useFormat } from './useFormat';

/** The returned function names a saved calculation, and says what is left of it. */
export function useBalanceLabels(): (balance: ZakatBalance) => { title: string; status: string } {
  const { t } = useTranslation();
  const { formatDate, formatStoredMoney } = useFormat();
  const settings = useSettingsStore();

  return ({ snapshot, remainingAmount }) => {
    const isMonthly = snapshot.type === 'income' && snapshot.inputs.incomePeriod === 'monthly';
    const period = isMonthly ? formatDate(snapshot.date, 'monthYear') : getZakatYear(snapshot, settings);
    return {
      title: `${t(`zakatTypes.${snapshot.type}.title`)} ${period}`,
      status:
        remainingAmount > 0n
          ? t('zakatYear.remaining', { amount: formatStoredMoney(remainingAmount, snapshot.currency) })
          : t('zakatYear.paidInFull'),
    };
  };
}
