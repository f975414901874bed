import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import type { CurrencyCode } from '@/domain/currency';
import { formatEditableMoney, formatMoneyNumber } from '@/domain/numberFormat';
import { suggestAmounts } from '@/domain/suggestions';
import { useRecentRecords } from '@/hooks/queries/records';
import { useFormat } from '@/hooks/useFormat';
import type { RecordForm } from '@/hooks/useRecordEditor';

export function QuickAmounts({ form, currency }: { form: RecordForm; currency: CurrencyCode }): ReactNode {
  const { language, amountsHidden } = useFormat();
  const { field } = useController({ control: form.control, name: 'amount' });
  const amounts = suggestAmounts(useRecentRecords(), currency);
  if (amountsHidden || amounts.length === 0) return null;

  return (
    <ChipScroller>
      {amounts.map((amount) => {
        const text = formatEditableMoney(amount, currency, language);
        return (
          <Chip
            key={amount}
            label={formatMoneyNumber(amount, currency, language)}
            isSelected={text === field.value}
            onPress={() => field.onChange(text)}
          />
        );
      })}
    </ChipScroller>
  );
}
