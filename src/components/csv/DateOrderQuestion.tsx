import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/ui/Hero';
import { ListGroup, ListRow } from '@/components/ui/List';
import { DATE_ORDERS, parseDateCell, type DateOrder } from '@/domain/csv/dateCell';
import { useFormat } from '@/hooks/useFormat';

type DateOrderQuestionProps = { dateCell: string; onAnswer: (dateOrder: DateOrder) => void };

/** `dateCell` is valid in both orders. */
export function DateOrderQuestion({ dateCell, onAnswer }: DateOrderQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <Hero
        icon="date-range"
        tone="warning"
        title={t('csvErrors.ambiguousDateOrder', { value: dateCell })}
        message={t('csvImport.dateOrderMessage')}
      />
      <ListGroup>
        {DATE_ORDERS.map((dateOrder) => (
          <ListRow
            key={dateOrder}
            title={formatDate(parseDateCell(dateCell, dateOrder) ?? '', 'long')}
            subtitle={t(`csvImport.dateOrders.${dateOrder}`)}
            onPress={() => onAnswer(dateOrder)}
          />
        ))}
      </ListGroup>
    </>
  );
}
