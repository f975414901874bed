import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openRecordEditor } from '@/components/editor/RecordEditor';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/List';
import { createPaymentPrefill, type ZakatBalance } from '@/domain/zakat/balance';
import { useBalanceLabels } from '@/hooks/useBalanceLabels';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/state/sheetStore';
import { CATEGORY_ICONS } from '@/theme/icons';

import { BalanceProgress } from './BalanceProgress';
import { CalculationSheet } from './CalculationSheet';

export function BalanceCard({ balance }: { balance: ZakatBalance }): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney, formatDate } = useFormat();
  const getLabels = useBalanceLabels();
  const { snapshot, remainingAmount } = balance;
  return (
    <Card style={styles.card}>
      <Column gap={0}>
        <ListRow
          {...CATEGORY_ICONS.zakat}
          title={getLabels(balance).title}
          subtitle={t('zakatYear.calculatedOn', { date: formatDate(snapshot.date, 'long') })}
          onPress={() => openSheet(<CalculationSheet balance={balance} />)}
        />
        <FittedText variant="display">{formatStoredMoney(remainingAmount, snapshot.currency)}</FittedText>
      </Column>
      <BalanceProgress balance={balance} />
      <Button
        label={t('zakatYear.recordPayment')}
        onPress={() => openRecordEditor({ prefill: createPaymentPrefill(balance), staysOnScreen: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingTop: 6 } });
