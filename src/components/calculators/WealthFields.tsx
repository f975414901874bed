import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CheckboxRow } from '@/components/ui/ToggleRow';
import { NISAB_BASES, NISAB_GRAMS, type NisabBasis } from '@/domain/zakat/nisab';
import type { PriceFieldState } from '@/hooks/calculators/useNumberField';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { usePreferencesStore } from '@/state/preferencesStore';

import { NumberField } from './NumberField';

export function MetalPriceField({ metal, field }: { metal: NisabBasis; field: PriceFieldState }): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField label={t(`calculators.fields.${metal}Price`)} unit={`/${t('units.gram')}`} field={field} />
  );
}

export function NisabBasisField(): ReactNode {
  const { t } = useTranslation();
  const nisabBasis = usePreferencesStore((preferences) => preferences.nisabBasis);
  const updatePreferences = useUpdatePreferences();
  return (
    <Field label={t('calculators.nisabBasis')}>
      <SegmentedControl
        label={t('calculators.nisabBasis')}
        options={NISAB_BASES.map((value) => ({
          value,
          label: t(`calculators.basis.${value}`, { grams: NISAB_GRAMS[value] }),
        }))}
        value={nisabBasis}
        onChange={(value) => updatePreferences({ nisabBasis: value })}
      />
    </Field>
  );
}

export function HaulCheckbox(props: {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <CheckboxRow {...props} title={t('calculators.haulComplete')} subtitle={t('calculators.hints.haul')} />
    </ListGroup>
  );
}
