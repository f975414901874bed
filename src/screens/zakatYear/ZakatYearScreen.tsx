import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Headline } from '@/components/ui/Hero';
import { ListGroup, ListRow, SectionTitle } from '@/components/ui/List';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { StackPage } from '@/components/ui/Page';
import { BalanceCard } from '@/components/zakatYear/BalanceCard';
import { CalculationSheet } from '@/components/zakatYear/CalculationSheet';
import { HaulCard } from '@/components/zakatYear/HaulCard';
import { useZakatBalances } from '@/hooks/queries/snapshots';
import { useBalanceLabels } from '@/hooks/useBalanceLabels';
import { useFormat } from '@/hooks/useFormat';
import type { StackScreenProps } from '@/routes';
import { openSheet } from '@/state/sheetStore';

export function ZakatYearScreen({ navigation }: StackScreenProps<'ZakatYear'>): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney } = useFormat();
  const getLabels = useBalanceLabels();
  const balances = useZakatBalances();
  const unpaidBalances = balances?.filter((balance) => balance.remainingAmount > 0n) ?? [];
  const paidBalances = balances?.filter((balance) => balance.remainingAmount === 0n) ?? [];

  return (
    <StackPage title={t('zakatYear.title')}>
      <HaulCard />
      {!balances && <LoadingIndicator />}
      {balances?.length === 0 && (
        <Card>
          <Headline title={t('zakatYear.emptyTitle')} message={t('zakatYear.emptyMessage')} />
          <Button
            variant="secondary"
            icon="calculate"
            label={t('zakatYear.calculate')}
            onPress={() => navigation.popTo('CalculatorHub')}
          />
        </Card>
      )}
      {unpaidBalances.length > 0 && <SectionTitle>{t('zakatYear.leftToPay')}</SectionTitle>}
      {unpaidBalances.map((balance) => (
        <BalanceCard key={balance.snapshot.id} balance={balance} />
      ))}
      {paidBalances.length > 0 && (
        <ListGroup title={t('zakatYear.paidInFull')}>
          {paidBalances.map((balance) => (
            <ListRow
              key={balance.snapshot.id}
              icon="check-circle"
              tone="success"
              title={getLabels(balance).title}
              value={formatStoredMoney(balance.amountDue, balance.snapshot.currency)}
              onPress={() => openSheet(<CalculationSheet balance={balance} />)}
            />
          ))}
        </ListGroup>
      )}
    </StackPage>
  );
}
