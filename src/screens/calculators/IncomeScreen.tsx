import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from '@/components/calculators/CalculatorPage';
import { NumberField, PriceAge } from '@/components/calculators/NumberField';
import { PrefillLoader, type PrefillProps } from '@/components/calculators/PrefillLoader';
import { MetalPriceField } from '@/components/calculators/WealthFields';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Message';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { calculateIncome, INCOME_PERIODS } from '@/domain/zakat/income';
import { NISAB_GRAMS } from '@/domain/zakat/nisab';
import { useMoneyField, usePriceField } from '@/hooks/calculators/useNumberField';
import { useSettingsStore } from '@/state/settingsStore';

function IncomeForm({ prefill, prefillNotice }: PrefillProps<'income'>): ReactNode {
  const { t } = useTranslation();
  const currency = useSettingsStore((settings) => settings.currency);
  const [incomePeriod, setIncomePeriod] = useState(prefill?.incomePeriod ?? 'monthly');
  const income = useMoneyField(prefill?.income);
  // Each period has its own nisab field, so a yearly income is never compared with a monthly nisab.
  const monthlyNisab = useMoneyField(
    prefill?.incomePeriod === 'monthly' ? prefill.publishedNisab : undefined,
  );
  const yearlyNisab = useMoneyField(prefill?.incomePeriod === 'yearly' ? prefill.publishedNisab : undefined);
  const goldPrice = usePriceField('gold');

  const publishedNisab = incomePeriod === 'monthly' ? monthlyNisab : yearlyNisab;
  const usesGoldNisab = publishedNisab.value === '0';
  const inputs = {
    income: income.value,
    incomePeriod,
    publishedNisab: publishedNisab.value,
    goldPricePerGram: goldPrice.value,
  };

  return (
    <CalculatorPage
      calculation={{ type: 'income', currency, inputs, result: calculateIncome(inputs) }}
      fields={usesGoldNisab ? [income, publishedNisab, goldPrice] : [income, publishedNisab]}
    >
      {prefillNotice}
      <Card>
        <SegmentedControl
          label={t('calculators.incomePeriod')}
          options={INCOME_PERIODS.map((value) => ({ value, label: t(`calculators.incomePeriods.${value}`) }))}
          value={incomePeriod}
          onChange={setIncomePeriod}
        />
        <NumberField label={t(`calculators.fields.${incomePeriod}Income`)} field={income} />
        <NumberField
          label={t(`calculators.fields.${incomePeriod}Nisab`)}
          hint={t('calculators.hints.publishedNisab')}
          field={publishedNisab}
        />
      </Card>
      {usesGoldNisab && (
        <Card title={t('calculators.noPublishedNisab')}>
          <Hint text={t('calculators.hints.goldNisab', { grams: NISAB_GRAMS.gold })} />
          <MetalPriceField metal="gold" field={goldPrice} />
          <PriceAge field={goldPrice} />
        </Card>
      )}
    </CalculatorPage>
  );
}

export function IncomeScreen(): ReactNode {
  return <PrefillLoader type="income" Form={IncomeForm} />;
}
