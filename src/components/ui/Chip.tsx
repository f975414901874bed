import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsNarrow } from '@/hooks/useLayout';
import type { IconName } from '@/theme/icons';
import { GUTTER, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { RadioButton, type RadioGroupProps } from './RadioButton';
import { Text } from './Text';

const CHIP_GAP = 5;

type ChipContentProps = { label: string; icon?: IconName; isSelected?: boolean };

function ChipContent({ label, icon, isSelected }: ChipContentProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={4} justify="center" style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon && <Icon name={icon} size={16} />}
      <Text variant="label" color={isSelected ? 'accent' : 'primary'} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

export function Chip({
  onPress,
  hint,
  ...content
}: ChipContentProps & { hint?: string; onPress: () => void }): ReactNode {
  return (
    <Pressable
      aria-label={content.label}
      accessibilityHint={hint}
      onPress={onPress}
      style={useStyles().target}
    >
      <ChipContent {...content} />
    </Pressable>
  );
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.scroller}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollerContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** With `isGrid`, the chips share equal columns wherever their labels fit. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  isGrid,
  onChange,
}: RadioGroupProps<Value> & { isGrid?: boolean }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Row role="radiogroup" aria-label={label} gap={CHIP_GAP} wraps style={styles.group}>
      {options.map((option) => (
        <RadioButton
          key={option.label}
          aria-label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.target, isGrid && { minWidth: isNarrow ? '48%' : '32%' }]}
        >
          <ChipContent label={option.label} isSelected={option.value === value} />
        </RadioButton>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flexGrow: 1, justifyContent: 'center', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    paddingHorizontal: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.rowBackground,
  },
  selectedChip: {
    borderColor: colors.accent,
    backgroundColor: colors.sheetBackground,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  group: { flexGrow: 1 },
  scroller: { marginHorizontal: -GUTTER },
  scrollerContent: { flexGrow: 1, gap: CHIP_GAP, paddingHorizontal: GUTTER },
}));
