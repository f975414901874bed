import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, TAB_BAR_HEIGHT } from '@/theme/metrics';

const MIN_TWO_COLUMN_WIDTH = 340;
const MIN_TALL_HEIGHT = 700;

/** True if the screen is too narrow for two columns at the system font size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT;
}

/** The distance that the lowest control keeps from the bottom edge. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, GAP);
}

/** The distance from the bottom edge to just above the tab bar's raised button. */
export function useTabBarClearance(): number {
  return useBottomMargin() + TAB_BAR_HEIGHT + GUTTER;
}

/** Returns a view's width, 0 before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
