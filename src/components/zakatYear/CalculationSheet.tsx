import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotCard } from '@/components/calculators/Breakdown';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ZakatBalance } from '@/domain/zakat/balance';
import { useDeleteSnapshot } from '@/hooks/queries/snapshots';
import { useAction } from '@/hooks/useAction';
import { useBalanceLabels } from '@/hooks/useBalanceLabels';
import { useSnackbar } from '@/hooks/useSnackbar';
import { requestConfirmation } from '@/state/dialogStore';
import { closeSheet } from '@/state/sheetStore';

import { BalanceProgress } from './BalanceProgress';

export function CalculationSheet({ balance }: { balance: ZakatBalance }): ReactNode {
  const { t } = useTranslation();
  const getLabels = useBalanceLabels();
  const deleteSnapshot = useDeleteSnapshot();
  const showSnackbar = useSnackbar();
  const { title, status } = getLabels(balance);

  const deleteAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'delete',
      tone: 'danger',
      title: t('zakatYear.deleteTitle'),
      message: t('zakatYear.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteSnapshot(balance.snapshot.id);
    closeSheet();
    showSnackbar(t('zakatYear.deleted'));
  });

  return (
    <Sheet title={title}>
      <SnapshotCard snapshot={balance.snapshot} />
      <Card>
        <Text variant="itemStrong">{status}</Text>
        <BalanceProgress balance={balance} />
      </Card>
      {deleteAction.error && <ErrorNotice text={t('common.deleteFailed')} />}
      <Button
        variant="secondary"
        icon="delete-outline"
        label={t('zakatYear.delete')}
        onPress={deleteAction.run}
      />
    </Sheet>
  );
}
