import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import type { RecipientTotal } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';
import { CATEGORY_ICONS } from '@/theme/icons';

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 25;

type RecipientListProps = { totals: RecipientTotal[]; onSelect: (recipient: string | null) => void };

export function RecipientList({ totals, onSelect }: RecipientListProps): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney } = useFormat();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <ListGroup title={t('insights.byRecipient')}>
      {totals.slice(0, rowCount).map(({ recipient, category, amount, currency }) => (
        <ListRow
          key={JSON.stringify(recipient)}
          {...CATEGORY_ICONS[category]}
          title={recipient ?? t('insights.noRecipient')}
          value={formatStoredMoney(amount, currency)}
          onPress={() => onSelect(recipient)}
        />
      ))}
      {totals.length > rowCount && (
        <Button
          variant="link"
          label={t('insights.showMore')}
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </ListGroup>
  );
}
