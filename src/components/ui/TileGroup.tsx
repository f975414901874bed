import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TonedIcon } from '@/theme/icons';
import { RADII } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/theme';

import { Icon } from './Icon';
import { RadioButton, type RadioGroupProps } from './RadioButton';
import { Text } from './Text';

/** The width that all tiles of one row need at the default font size. */
const MIN_ROW_WIDTH = 250;

export function TileGroup<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value, TonedIcon & { hint?: string }>): ReactNode {
  const styles = useStyles();
  const { tones } = useColors();
  const flexBasis = (MIN_ROW_WIDTH / options.length) * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const { text: borderColor, tint: backgroundColor } = tones[option.tone];
        return (
          <RadioButton
            key={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { flexBasis }, isSelected && { borderColor, backgroundColor }]}
          >
            <Icon name={option.icon} color={option.tone} size={26} />
            <Text variant="bodyStrong" align="center">
              {option.label}
            </Text>
            {option.hint !== undefined && (
              <Text variant="caption" color="secondary" align="center">
                {option.hint}
              </Text>
            )}
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" color={option.tone} size={16} />
              </View>
            )}
          </RadioButton>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  checkMark: { position: 'absolute', top: 7, right: 7 },
}));
