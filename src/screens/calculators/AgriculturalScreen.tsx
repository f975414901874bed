import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorPage } from '@/components/calculators/CalculatorPage';
import { FieldPair, NumberField } from '@/components/calculators/NumberField';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TileGroup } from '@/components/ui/TileGroup';
import { formatPercentage } from '@/domain/numberFormat';
import {
  calculateAgricultural,
  HARVEST_UNITS,
  HARVEST_ZAKAT_RATES,
  IRRIGATION_TYPES,
  type IrrigationType,
} from '@/domain/zakat/agricultural';
import { useMoneyField, useNumberField } from '@/hooks/calculators/useNumberField';
import { useFormat } from '@/hooks/useFormat';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { usePreferencesStore } from '@/state/preferencesStore';
import { useSettingsStore } from '@/state/settingsStore';
import type { TonedIcon } from '@/theme/icons';

/** With three decimals, "1,000" would be ambiguous. */
const HARVEST_FRACTION_DIGITS = 2;

const IRRIGATION_ICONS: Record<IrrigationType, TonedIcon> = {
  rain: { icon: 'water-drop', tone: 'accent' },
  irrigated: { icon: 'shower', tone: 'accent' },
};

export function AgriculturalScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const currency = useSettingsStore((settings) => settings.currency);
  const harvestUnit = usePreferencesStore((preferences) => preferences.harvestUnit);
  const updatePreferences = useUpdatePreferences();
  const harvest = useNumberField(HARVEST_FRACTION_DIGITS);
  const unitPrice = useMoneyField();
  const [irrigationType, setIrrigationType] = useState<IrrigationType>('rain');

  const inputs = { harvestQuantity: harvest.value, harvestUnit, unitPrice: unitPrice.value, irrigationType };
  const irrigationOptions = IRRIGATION_TYPES.map((value) => ({
    ...IRRIGATION_ICONS[value],
    value,
    label: t(`calculators.irrigation.${value}.label`, {
      rate: formatPercentage(HARVEST_ZAKAT_RATES[value], language),
    }),
    hint: t(`calculators.irrigation.${value}.hint`),
  }));

  return (
    <CalculatorPage
      calculation={{ type: 'agricultural', currency, inputs, result: calculateAgricultural(inputs) }}
      fields={[harvest, unitPrice]}
    >
      <Card>
        <SegmentedControl
          label={t('calculators.harvestUnit')}
          options={HARVEST_UNITS.map((value) => ({ value, label: t(`calculators.harvestUnits.${value}`) }))}
          value={harvestUnit}
          onChange={(value) => updatePreferences({ harvestUnit: value })}
        />
        <FieldPair>
          <NumberField
            label={t('calculators.fields.harvest')}
            unit={t(`units.${harvestUnit}`)}
            field={harvest}
          />
          <NumberField
            label={t('calculators.fields.cropPrice')}
            unit={`/${t(`units.${harvestUnit}`)}`}
            field={unitPrice}
          />
        </FieldPair>
        {harvestUnit === 'kg' && <Hint icon="info-outline" text={t('calculators.hints.dryGrain')} />}
      </Card>
      <Card title={t('calculators.irrigation.title')}>
        <TileGroup
          label={t('calculators.irrigation.title')}
          options={irrigationOptions}
          value={irrigationType}
          onChange={setIrrigationType}
        />
      </Card>
      <Notice icon="schedule" tone="warning" text={t('calculators.dueAtHarvest')} />
    </CalculatorPage>
  );
}
