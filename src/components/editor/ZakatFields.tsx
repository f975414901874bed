import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SnapshotCard } from '@/components/calculators/Breakdown';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/List';
import { RadioList } from '@/components/ui/RadioList';
import type { CurrencyCode } from '@/domain/currency';
import { ZAKAT_TYPES, type ZakatType } from '@/domain/record';
import { listPayableBalances } from '@/domain/zakat/balance';
import type { CalcSnapshot } from '@/domain/zakat/snapshot';
import { useZakatBalances } from '@/hooks/queries/snapshots';
import { useBalanceLabels } from '@/hooks/useBalanceLabels';
import type { RecordForm } from '@/hooks/useRecordEditor';

export type ZakatFieldsProps = { form: RecordForm; currency: CurrencyCode; pendingSnapshot?: CalcSnapshot };

export function ZakatFields({ form, currency, pendingSnapshot }: ZakatFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getLabels = useBalanceLabels();
  const { field: typeField } = useController({ control: form.control, name: 'zakatType' });
  const { field: linkField } = useController({ control: form.control, name: 'calcSnapshotId' });
  const linkedSnapshotId = form.formState.defaultValues?.calcSnapshotId;
  const balances = listPayableBalances(useZakatBalances() ?? [], {
    currency,
    linkedSnapshotId,
    pendingSnapshot,
  });
  const findSnapshot = (id: string | null): CalcSnapshot | undefined =>
    balances.find(({ snapshot }) => snapshot.id === id)?.snapshot;
  const selectedSnapshot = findSnapshot(linkField.value);

  /** A payment of one type of zakat does not count towards a calculation of another. */
  function selectType(zakatType: ZakatType | null): void {
    typeField.onChange(zakatType);
    if (selectedSnapshot?.type !== zakatType) linkField.onChange(null);
  }

  function selectSnapshot(id: string | null): void {
    linkField.onChange(id);
    typeField.onChange(findSnapshot(id)?.type ?? typeField.value);
  }

  const typeOptions = ZAKAT_TYPES.map((value) => ({ value, label: t(`zakatTypes.${value}.name`) }));
  const balanceOptions = balances.map((balance) => {
    const { title, status } = getLabels(balance);
    return { value: balance.snapshot.id, label: title, subtitle: status };
  });

  return (
    <>
      <Field label={t('editor.zakatType')}>
        <ChipGroup
          isGrid
          label={t('editor.zakatType')}
          options={[...typeOptions, { value: null, label: t('editor.otherType') }]}
          value={typeField.value}
          onChange={selectType}
        />
      </Field>
      {balances.length > 0 && (
        <Field label={t('editor.countsTowards')}>
          <ListGroup>
            <RadioList
              label={t('editor.countsTowards')}
              options={[...balanceOptions, { value: null, label: t('editor.noCalculation') }]}
              value={linkField.value}
              onChange={selectSnapshot}
            />
          </ListGroup>
        </Field>
      )}
      {selectedSnapshot && <SnapshotCard snapshot={selectedSnapshot} />}
    </>
  );
}
