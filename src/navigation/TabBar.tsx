import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { openRecordEditor } from '@/components/editor/RecordEditor';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useBottomMargin, useMeasuredWidth } from '@/hooks/useLayout';
import { playHaptic } from '@/platform/haptics';
import type { TabParamList } from '@/routes';
import type { IconName } from '@/theme/icons';
import { MOTION_DURATION_MS, RADII, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { createStylesHook, useAppColorScheme } from '@/theme/theme';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Journey: 'eco',
  Records: 'receipt-long',
  Reflections: 'auto-stories',
  Settings: 'settings',
};

const PRELOAD_DELAY_MS = 600;
const BAR_RADIUS = 26;
const ADD_BUTTON_SIZE = 52;
const ADD_BUTTON_GAP = 52;
const TABS_BEFORE_ADD_BUTTON = 2;
const MIN_TAB_WIDTH_FOR_FULL_LABEL = 70;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorScheme = useAppColorScheme();
  const bottom = useBottomMargin();
  const [width, measureWidth] = useMeasuredWidth();

  const tabWidth = Math.max(0, width - ADD_BUTTON_GAP) / state.routes.length;
  const selectedOffset =
    state.index * tabWidth + (state.index >= TABS_BEFORE_ADD_BUTTON ? ADD_BUTTON_GAP : 0);
  const pillOffset = useSharedValue(selectedOffset);
  const pillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: pillOffset.get() }] }));
  useEffect(() => {
    pillOffset.set(
      withTiming(selectedOffset, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [pillOffset, selectedOffset]);

  // Mounting Records ahead of its first visit keeps the first save from waiting for it.
  useEffect(() => {
    const timeoutId = setTimeout(() => navigation.preload('Records'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [navigation]);

  function selectTab({ key, name }: { key: string; name: string }): void {
    playHaptic('selection');
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { bottom }]}>
      <View style={[StyleSheet.absoluteFill, styles.glass]}>
        {Platform.OS !== 'android' && (
          <BlurView intensity={60} tint={colorScheme} style={StyleSheet.absoluteFill} />
        )}
        <View style={[StyleSheet.absoluteFill, styles.glassFill]} />
      </View>
      <View role="tablist" onLayout={measureWidth} style={styles.tabs}>
        <Animated.View style={[styles.pill, { width: tabWidth }, pillStyle]} />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, index === TABS_BEFORE_ADD_BUTTON && { marginLeft: ADD_BUTTON_GAP }]}
            >
              <Icon name={TAB_ICONS[name]} color={isSelected ? 'accent' : 'secondary'} />
              <Text
                variant="tab"
                color={isSelected ? 'accent' : 'secondary'}
                allowFontScaling={false}
                style={tabWidth < MIN_TAB_WIDTH_FOR_FULL_LABEL && styles.condensedLabel}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Pressable aria-label={t('records.add')} onPress={() => openRecordEditor({})} style={styles.addButton}>
        <Icon name="add" color="onAccent" size={28} />
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    left: 8,
    right: 8,
    height: TAB_BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    boxShadow: `0 8px 24px 4px ${colors.shadow}`,
  },
  glass: { overflow: 'hidden', borderRadius: BAR_RADIUS, borderWidth: 1, borderColor: colors.border },
  // Android has no blur behind the fill, so its fill is nearly opaque.
  glassFill: { backgroundColor: colors.sheetBackground, opacity: Platform.OS === 'android' ? 0.98 : 0.8 },
  tabs: { flex: 1, flexDirection: 'row', margin: 5 },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: BAR_RADIUS - 5,
    backgroundColor: colors.tones.accent.tint,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  condensedLabel: { letterSpacing: -0.6 },
  addButton: {
    position: 'absolute',
    top: -12,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.accentShadow}`,
  },
}));
