import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { getForegroundColor, type ForegroundColor } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: TextStyle['textAlign'];
};

/** Text that is large already grows less, so that a single word still fits the screen. */
const MAX_SCALED_FONT_SIZE = 36;

export function Text({ variant = 'body', color = 'primary', align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const maxScale = Math.min(
    MAX_FONT_SCALE,
    Math.max(1, MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color: getForegroundColor(colors, color), textAlign: align },
        style,
      ]}
    />
  );
}

// flexShrink lets text in a row wrap instead of overflowing.
const styles = StyleSheet.create({ ...TEXT_VARIANTS, text: { flexShrink: 1 } });
