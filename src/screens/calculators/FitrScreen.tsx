import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from '@/components/calculators/CalculatorPage';
import { NumberField, PriceAge } from '@/components/calculators/NumberField';
import { PeopleStepper } from '@/components/calculators/PeopleStepper';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { calculateFitr, MAX_PEOPLE_COUNT } from '@/domain/zakat/fitr';
import { useMoneyField, usePriceField, useRangeField } from '@/hooks/calculators/useNumberField';
import { useSettingsStore } from '@/state/settingsStore';

const VALUATION_METHODS = ['ricePrice', 'amountPerPerson'] as const;

export function FitrScreen(): ReactNode {
  const { t } = useTranslation();
  const currency = useSettingsStore((settings) => settings.currency);
  const people = useRangeField({ fractionDigits: 0, maxValue: MAX_PEOPLE_COUNT, initialValue: 1 });
  const ricePrice = usePriceField('rice');
  const amountPerPerson = useMoneyField();
  const [method, setMethod] = useState<(typeof VALUATION_METHODS)[number]>('ricePrice');

  const peopleCount = Number(people.value);
  const usesRicePrice = method === 'ricePrice';
  const inputs = usesRicePrice
    ? { peopleCount, ricePricePerKg: ricePrice.value }
    : { peopleCount, ricePricePerKg: '0', amountPerPerson: amountPerPerson.value };

  return (
    <CalculatorPage
      calculation={{ type: 'fitr', currency, inputs, result: calculateFitr(inputs) }}
      fields={[people, usesRicePrice ? ricePrice : amountPerPerson]}
    >
      <PeopleStepper field={people} />
      <Card>
        <SegmentedControl
          label={t('calculators.fitrMethod')}
          options={VALUATION_METHODS.map((value) => ({
            value,
            label: t(`calculators.fitrMethods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
        {usesRicePrice ? (
          <>
            <NumberField
              label={t('calculators.fields.ricePrice')}
              unit={`/${t('units.kg')}`}
              field={ricePrice}
            />
            <PriceAge field={ricePrice} />
          </>
        ) : (
          <NumberField
            label={t('calculators.fields.amountPerPerson')}
            hint={t('calculators.hints.amountPerPerson')}
            field={amountPerPerson}
          />
        )}
      </Card>
      <Notice icon="schedule" tone="warning" text={t('calculators.payBeforeEid')} />
    </CalculatorPage>
  );
}
