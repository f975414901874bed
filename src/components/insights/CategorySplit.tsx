import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryDot } from '@/components/ui/CategoryBar';
import { Column, Row } from '@/components/ui/Flex';
import { ValueRow } from '@/components/ui/ValueRow';
import { CATEGORIES } from '@/domain/record';
import type { Summary } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';

export function CategorySplit({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney } = useFormat();
  return (
    <Column gap={6}>
      {CATEGORIES.map((category) => (
        <Row key={category}>
          <CategoryDot category={category} />
          <Column flex={1}>
            <ValueRow
              label={t(`categories.${category}`)}
              value={formatStoredMoney(summary.byCategory[category].amount, summary.currency)}
            />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
