import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { RadioButton, type RadioGroupProps } from './RadioButton';
import { Text } from './Text';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="control" color={isSelected ? 'onAccent' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </RadioButton>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.field + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.rowBackground,
  },
  target: { flexGrow: 1, minWidth: '22%', maxWidth: '100%', padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: RADII.field - 2 },
  selectedSegment: { backgroundColor: colors.accent },
}));
