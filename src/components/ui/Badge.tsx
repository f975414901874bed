import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useColors } from '@/theme/theme';

import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().tones[tone].tint }]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADII.field },
});
