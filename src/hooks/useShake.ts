import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/platform/haptics';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const STEP_DURATION_MS = 50;

/** Signals invalid input with a haptic and a shake. Reanimated skips the motion under Reduce Motion. */
export function useShake(): {
  shakeStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  startShake: () => void;
} {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateX: offset.get() }] }));

  function startShake(): void {
    playHaptic('error');
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: STEP_DURATION_MS }))),
    );
  }

  return { shakeStyle, startShake };
}
