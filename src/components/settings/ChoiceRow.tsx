import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/List';
import type { RadioGroupProps } from '@/components/ui/RadioButton';
import { RadioList } from '@/components/ui/RadioList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/platform/haptics';
import { closeSheet, openSheet } from '@/state/sheetStore';
import type { IconName } from '@/theme/icons';

type ChoiceRowProps<Value> = RadioGroupProps<Value, { subtitle?: string }> & {
  icon: IconName;
  hint?: string;
};

/** A settings row that shows the selected option, and opens a sheet to change it. */
export function ChoiceRow<Value>({
  icon,
  hint,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
    closeSheet();
  }

  function openOptions(): void {
    openSheet(
      <Sheet title={label}>
        {hint !== undefined && <Text color="secondary">{hint}</Text>}
        <RadioList label={label} options={options} value={value} onChange={selectValue} />
      </Sheet>,
    );
  }

  return (
    <ListRow
      icon={icon}
      title={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={openOptions}
    />
  );
}
