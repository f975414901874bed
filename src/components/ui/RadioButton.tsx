import type { ReactNode } from 'react';

import { playHaptic } from '@/platform/haptics';

import { Pressable, type PressableProps } from './Pressable';

type Option<Value> = { value: Value; label: string };

/** The props of a control that selects one of `options`. `label` names the group. */
export type RadioGroupProps<Value, Details = unknown> = {
  label: string;
  options: (Option<Value> & Details)[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
};

/** An unstyled option of a radio group. */
export function RadioButton({
  isSelected,
  onPress,
  ...props
}: PressableProps & { isSelected: boolean }): ReactNode {
  function selectOption(): void {
    playHaptic('selection');
    onPress();
  }

  return <Pressable {...props} role="radio" aria-checked={isSelected} onPress={selectOption} />;
}
