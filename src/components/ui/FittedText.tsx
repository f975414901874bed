import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeasuredWidth } from '@/hooks/useLayout';
import { getFittingFontSize, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

import { Text, type TextProps } from './Text';

const MIN_FONT_SIZE = 12;

type FittedTextProps = Pick<TextProps, 'color' | 'align'> & { variant: TextVariant; children: string };

/** Shrinks an amount to the available width, and wraps it below MIN_FONT_SIZE. It is never cut. */
export function FittedText({ children, ...textProps }: FittedTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, measureWidth] = useMeasuredWidth();
  const variantStyle = TEXT_VARIANTS[textProps.variant];
  const fittingSize = width > 0 ? Math.max(MIN_FONT_SIZE, getFittingFontSize(children, width)) : Infinity;
  const scale = Math.min(fontScale, fittingSize / variantStyle.fontSize);

  return (
    <View onLayout={measureWidth} style={styles.container}>
      <Text
        {...textProps}
        allowFontScaling={false}
        style={{ fontSize: variantStyle.fontSize * scale, lineHeight: variantStyle.lineHeight * scale }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
