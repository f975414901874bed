import { useTranslation } from 'react-i18next';

import type { GivingRecord } from '@/domain/record';
import { requestConfirmation } from '@/state/dialogStore';

import { useDeleteRecord } from './queries/records';
import { useFormat } from './useFormat';
import { useSnackbar } from './useSnackbar';

/** The returned function asks, deletes, and resolves to whether the record is gone. */
export function useConfirmDelete(): (record: GivingRecord) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatStoredMoney, formatDate } = useFormat();
  const deleteRecord = useDeleteRecord();
  const showSnackbar = useSnackbar();

  return async (record) => {
    const isConfirmed = await requestConfirmation({
      icon: 'delete',
      tone: 'danger',
      title: t('records.deleteTitle'),
      message: t('records.deleteMessage', {
        category: t(`categories.${record.category}`),
        amount: formatStoredMoney(record.amount, record.currency),
        date: formatDate(record.date, 'long'),
      }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return false;

    try {
      await deleteRecord(record);
      showSnackbar(t('records.deleted'));
      return true;
    } catch {
      showSnackbar(t('common.deleteFailed'));
      return false;
    }
  };
}
