import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from '@/components/calculators/CalculatorPage';
import { MoreOptions } from '@/components/calculators/MoreOptions';
import { FieldPair, NumberField, PriceAge } from '@/components/calculators/NumberField';
import { PrefillLoader, type PrefillProps } from '@/components/calculators/PrefillLoader';
import { HaulCheckbox, MetalPriceField, NisabBasisField } from '@/components/calculators/WealthFields';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Message';
import { calculateMaal, PURE_GOLD_KARAT } from '@/domain/zakat/maal';
import { useNisabFields } from '@/hooks/calculators/useNisabFields';
import { useMoneyField, useNumberField, useRangeField } from '@/hooks/calculators/useNumberField';
import type { StackScreenProps } from '@/routes';
import { useSettingsStore } from '@/state/settingsStore';

const GRAM_FRACTION_DIGITS = 3;

function MaalForm({ prefill, prefillNotice }: PrefillProps<'maal'>): ReactNode {
  const { t } = useTranslation();
  const currency = useSettingsStore((settings) => settings.currency);
  const { goldPrice, silverPrice, nisabInputs } = useNisabFields();
  const cash = useMoneyField(prefill?.cash);
  const savings = useMoneyField(prefill?.savings);
  const goldGrams = useNumberField(GRAM_FRACTION_DIGITS, prefill?.goldGrams);
  const silverGrams = useNumberField(GRAM_FRACTION_DIGITS, prefill?.silverGrams);
  const goldKarat = useRangeField({
    fractionDigits: 2,
    maxValue: PURE_GOLD_KARAT,
    initialValue: prefill?.goldKarat ?? PURE_GOLD_KARAT,
  });
  // Last year's debts are not prefilled: a debt that was since paid would understate the zakat.
  const debts = useMoneyField();
  const [haulComplete, setHaulComplete] = useState(false);

  const inputs = {
    ...nisabInputs,
    cash: cash.value,
    savings: savings.value,
    goldGrams: goldGrams.value,
    goldKarat: Number(goldKarat.value),
    silverGrams: silverGrams.value,
    debts: debts.value,
    haulComplete,
  };

  return (
    <CalculatorPage
      calculation={{ type: 'maal', currency, inputs, result: calculateMaal(inputs) }}
      fields={[cash, savings, goldGrams, goldPrice, silverGrams, silverPrice, goldKarat, debts]}
    >
      {prefillNotice}
      <Card>
        <NumberField label={t('calculators.fields.cash')} field={cash} />
        <NumberField label={t('calculators.fields.savings')} field={savings} />
        <FieldPair>
          <NumberField label={t('calculators.fields.gold')} unit={t('units.gram')} field={goldGrams} />
          <MetalPriceField metal="gold" field={goldPrice} />
        </FieldPair>
        <PriceAge field={goldPrice} />
        <FieldPair>
          <NumberField label={t('calculators.fields.silver')} unit={t('units.gram')} field={silverGrams} />
          <MetalPriceField metal="silver" field={silverPrice} />
        </FieldPair>
        <PriceAge field={silverPrice} />
        <Hint icon="info-outline" text={t('calculators.hints.jewellery')} />
      </Card>
      <HaulCheckbox isChecked={haulComplete} onChange={setHaulComplete} />
      <Card>
        <NisabBasisField />
      </Card>
      <MoreOptions isInUse={inputs.goldKarat !== PURE_GOLD_KARAT || debts.text !== ''}>
        <NumberField
          label={t('calculators.fields.goldKarat')}
          hint={t('calculators.hints.goldKarat')}
          field={goldKarat}
        />
        <NumberField
          label={t('calculators.fields.debts')}
          hint={t('calculators.hints.debts')}
          field={debts}
        />
      </MoreOptions>
    </CalculatorPage>
  );
}

export function MaalScreen({ route }: StackScreenProps<'MaalCalculator'>): ReactNode {
  return route.params?.prefillsHoldings ? <PrefillLoader type="maal" Form={MaalForm} /> : <MaalForm />;
}
