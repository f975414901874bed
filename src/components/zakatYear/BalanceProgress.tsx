import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openRecordEditor } from '@/components/editor/RecordEditor';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getFirstLine, type GivingRecord } from '@/domain/record';
import type { ZakatBalance } from '@/domain/zakat/balance';
import { useFormat } from '@/hooks/useFormat';

function PaymentRow({ record }: { record: GivingRecord }): ReactNode {
  const { formatStoredMoney, formatDate } = useFormat();
  const details = [
    formatDate(record.date, 'shortDayMonth'),
    getFirstLine(record.description) || record.recipient,
  ];
  return (
    <Pressable onPress={() => openRecordEditor({ record, staysOnScreen: true })} style={styles.payment}>
      <Row wraps>
        <Text color="secondary" align="left" numberOfLines={1} style={styles.paymentDetails}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="bodyStrong">{formatStoredMoney(record.amount, record.currency)}</Text>
      </Row>
    </Pressable>
  );
}

/** How much of a calculation is paid, and each payment. */
export function BalanceProgress({ balance }: { balance: ZakatBalance }): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney } = useFormat();
  const { snapshot, amountDue, amountPaid, payments } = balance;
  return (
    <>
      <ProgressBar
        tone="success"
        fraction={amountPaid >= amountDue ? 1 : Number(amountPaid) / Number(amountDue)}
      />
      <Row justify="space-between" wraps>
        <Text variant="caption" color="secondary">
          {t('zakatYear.paid', { amount: formatStoredMoney(amountPaid, snapshot.currency) })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('zakatYear.ofTotal', { amount: formatStoredMoney(amountDue, snapshot.currency) })}
        </Text>
      </Row>
      {payments.length > 0 && (
        <Column gap={0}>
          <Divider />
          {payments.map((record) => (
            <PaymentRow key={record.id} record={record} />
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  payment: { justifyContent: 'center' },
  paymentDetails: { flexGrow: 1, flexBasis: 90 },
});
