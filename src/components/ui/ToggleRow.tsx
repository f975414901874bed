import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './List';

type ToggleRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactNode {
  const accessory = isChecked ? (
    <Icon name="check-box" color="accent" size={28} />
  ) : (
    <Icon name="check-box-outline-blank" color="secondary" size={28} />
  );
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      accessory={accessory}
    />
  );
}

/** The whole row is the switch. The thumb moves only when `isChecked` does, so the parent can ask first. */
export function SwitchRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const accessory = (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      accessory={accessory}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.tones.neutral.fill },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.switchThumb },
}));
