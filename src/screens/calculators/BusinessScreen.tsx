import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from '@/components/calculators/CalculatorPage';
import { MoreOptions } from '@/components/calculators/MoreOptions';
import { NumberField, PriceAge } from '@/components/calculators/NumberField';
import { HaulCheckbox, MetalPriceField, NisabBasisField } from '@/components/calculators/WealthFields';
import { Card } from '@/components/ui/Card';
import { calculateBusiness } from '@/domain/zakat/business';
import { useNisabFields } from '@/hooks/calculators/useNisabFields';
import { useMoneyField } from '@/hooks/calculators/useNumberField';
import { useSettingsStore } from '@/state/settingsStore';

export function BusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const currency = useSettingsStore((settings) => settings.currency);
  const { goldPrice, silverPrice, nisabInputs } = useNisabFields();
  const cash = useMoneyField();
  const inventory = useMoneyField();
  const receivables = useMoneyField();
  const debts = useMoneyField();
  const [haulComplete, setHaulComplete] = useState(false);

  const basisPrice = nisabInputs.nisabBasis === 'gold' ? goldPrice : silverPrice;
  const inputs = {
    ...nisabInputs,
    cash: cash.value,
    inventory: inventory.value,
    receivables: receivables.value,
    debts: debts.value,
    haulComplete,
  };

  return (
    <CalculatorPage
      calculation={{ type: 'business', currency, inputs, result: calculateBusiness(inputs) }}
      fields={[cash, inventory, receivables, debts, basisPrice]}
    >
      <Card>
        <NumberField label={t('calculators.fields.cash')} field={cash} />
        <NumberField
          label={t('calculators.fields.inventory')}
          hint={t('calculators.hints.inventory')}
          field={inventory}
        />
        <NumberField
          label={t('calculators.fields.receivables')}
          hint={t('calculators.hints.receivables')}
          field={receivables}
        />
        <NumberField label={t('calculators.fields.debts')} field={debts} />
        <MetalPriceField metal={nisabInputs.nisabBasis} field={basisPrice} />
        <PriceAge field={basisPrice} />
      </Card>
      <HaulCheckbox isChecked={haulComplete} onChange={setHaulComplete} />
      <MoreOptions isInUse={nisabInputs.nisabBasis === 'silver'}>
        <NisabBasisField />
      </MoreOptions>
    </CalculatorPage>
  );
}
