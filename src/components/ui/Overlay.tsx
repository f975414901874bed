import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { GAP, MOTION_DURATION_MS } from '@/theme/metrics';
import { useColors } from '@/theme/theme';

const ENTRY_DISTANCE = 48;

type OverlayProps = {
  label: string;
  position: 'center' | 'flex-end';
  panelStyle: StyleProp<ViewStyle>;
  /** Called on a tap outside the panel, on Android Back, and on the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
};

/** The backdrop and panel of a sheet or dialog. It is a plain view, because a Modal draws above the lock screen. */
export function Overlay({ label, position, panelStyle, onDismiss, children }: OverlayProps): ReactNode {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + GAP;
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }],
  }));

  useBackButton(onDismiss);
  useAnnouncement(label);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { justifyContent: position, paddingTop }]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
      >
        <Pressable tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, panelStyle, slideStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' }, panel: { flexShrink: 1 } });
