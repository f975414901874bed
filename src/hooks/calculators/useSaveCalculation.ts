import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { findRepeatedSnapshot, projectBalance, type ZakatBalance } from '@/domain/zakat/balance';
import type { Calculation } from '@/domain/zakat/snapshot';
import { playHaptic } from '@/platform/haptics';
import { useCurrentDate } from '@/state/currentDateStore';
import { showDialog } from '@/state/dialogStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

import { useFetchZakatBalances, useSaveSnapshot } from '../queries/snapshots';
import { useAction, type Action } from '../useAction';
import { useFormat } from '../useFormat';
import { useSnackbar } from '../useSnackbar';

/** 'payNow' stores nothing, and hands the calculation to `onPayment`. 'payLater' stores it at once. */
export function useSaveCalculation(
  calculation: Calculation,
  onPayment: (balance: ZakatBalance) => void,
): Action<'payNow' | 'payLater'> {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { cryptoProvider } = useServices();
  const navigation = useNavigation();
  const settings = useSettingsStore();
  const currentDate = useCurrentDate();
  const fetchBalances = useFetchZakatBalances();
  const saveSnapshot = useSaveSnapshot();
  const showSnackbar = useSnackbar();

  /** Offers to replace this haul year's earlier calculation. Resolves to null if the user cancels. */
  async function prepareBalance(): Promise<ZakatBalance | null> {
    const balances = await fetchBalances();
    const storedSnapshots = balances.map((balance) => balance.snapshot);
    const snapshot = {
      ...calculation,
      id: cryptoProvider.createUuid(),
      date: currentDate,
      createdAt: new Date().toISOString(),
    };
    const repeatedSnapshot = findRepeatedSnapshot(storedSnapshots, snapshot, settings);
    if (!repeatedSnapshot) return projectBalance(balances, snapshot);

    const choice = await showDialog({
      icon: 'published-with-changes',
      tone: 'accent',
      title: t('calculators.replace.title'),
      message: t('calculators.replace.message', {
        type: t(`zakatTypes.${snapshot.type}.title`),
        date: formatDate(repeatedSnapshot.date, 'long'),
      }),
      confirmLabel: t('calculators.replace.confirm'),
      alternativeLabel: t('calculators.replace.keepBoth'),
    });
    if (choice === 'cancel') return null;
    return projectBalance(
      balances,
      choice === 'confirm' ? { ...snapshot, id: repeatedSnapshot.id } : snapshot,
    );
  }

  return useAction(async (intent) => {
    const balance = await prepareBalance();
    if (!balance) return;
    // If the kept payments cover a replaced calculation, there is no payment left to record.
    if (intent === 'payNow' && balance.remainingAmount > 0n) {
      onPayment(balance);
      return;
    }
    await saveSnapshot(balance.snapshot);
    navigation.dispatch(StackActions.popTo('ZakatYear'));
    playHaptic('success');
    showSnackbar(t('calculators.saved'));
  });
}
