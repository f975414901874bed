import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Flex';
import { ValueRow } from '@/components/ui/ValueRow';
import { toMinorUnits } from '@/domain/money';
import type { CalcSnapshot } from '@/domain/zakat/snapshot';
import { useFormat } from '@/hooks/useFormat';
import { getBreakdownRows, type BreakdownRow } from '@/i18n/breakdown';

export function Breakdown({ rows }: { rows: BreakdownRow[] }): ReactNode {
  return (
    <Column gap={4}>
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Column>
  );
}

/** The breakdown of a saved calculation. */
export function SnapshotCard({ snapshot }: { snapshot: CalcSnapshot }): ReactNode {
  const { t } = useTranslation();
  const { language, formatStoredMoney, formatDate } = useFormat();
  const formatMoney = (decimal: string): string =>
    formatStoredMoney(toMinorUnits(decimal, snapshot.currency), snapshot.currency);
  return (
    <Card title={t('zakatYear.calculatedOn', { date: formatDate(snapshot.date, 'long') })}>
      <Breakdown rows={getBreakdownRows({ t, language, formatMoney }, snapshot)} />
      <Divider />
      <ValueRow label={t('calculators.zakatToPay')} value={formatMoney(snapshot.result.moneyValue)} />
    </Card>
  );
}
