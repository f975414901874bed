import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { DividedList, ListRow, type ListRowProps } from './List';
import type { RadioGroupProps } from './RadioButton';

type RowDetails = Pick<ListRowProps, 'subtitle' | 'icon' | 'disabled'>;

export function RadioRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }): ReactNode {
  const accessory = isSelected ? (
    <Icon name="radio-button-checked" color="accent" />
  ) : (
    <Icon name="radio-button-unchecked" color="secondary" />
  );
  return <ListRow {...props} role="radio" aria-checked={isSelected} accessory={accessory} />;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value, RowDetails>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <DividedList>
        {options.map(({ value: optionValue, label: title, ...details }) => (
          <RadioRow
            key={String(optionValue)}
            {...details}
            title={title}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </DividedList>
    </View>
  );
}
