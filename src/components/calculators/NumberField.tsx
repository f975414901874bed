import { useState, type ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { Hint } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { NumberFieldState, PriceFieldState } from '@/hooks/calculators/useNumberField';
import { useIsNarrow } from '@/hooks/useLayout';

/** A longer value may not fit its field. */
const MAX_VISIBLE_LENGTH = 15;

type NumberFieldProps = { label: string; field: NumberFieldState; unit?: string; hint?: string };

/** While focused, shows the text as typed with its value beneath. Otherwise shows the formatted value. */
export function NumberField({ label, field, unit, hint }: NumberFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const hasValue = field.text.trim() !== '' && field.error === undefined;
  const showsValueBeneath = hasValue && (isFocused || field.formattedValue.length > MAX_VISIBLE_LENGTH);
  return (
    <TextField
      label={label}
      hint={showsValueBeneath ? [field.formattedValue, unit].join(' ').trim() : hint}
      error={field.error}
      inputMode="decimal"
      placeholder={field.formattedValue}
      value={isFocused || !hasValue ? field.text : field.formattedValue}
      onChangeText={field.setText}
      onFocusChange={setIsFocused}
      accessory={
        unit !== undefined && (
          <Text variant="label" color="secondary">
            {unit}
          </Text>
        )
      }
    />
  );
}

export function PriceAge({ field }: { field: PriceFieldState }): ReactNode {
  return field.ageText !== undefined && <Hint icon="history" text={field.ageText} />;
}

/** A quantity beside its price, or above it on a narrow screen. */
export function FieldPair({
  children: [quantityField, priceField],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  if (useIsNarrow()) {
    return (
      <>
        {quantityField}
        {priceField}
      </>
    );
  }
  return (
    <Row align="flex-start">
      <Column flex={2}>{quantityField}</Column>
      <Column flex={3}>{priceField}</Column>
    </Row>
  );
}
