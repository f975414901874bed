import type { ReactNode } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { createStylesHook, useAppColorScheme, useColors } from '@/theme/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/theme/typography';

/** A bare input in the app's type and colours. Autofill is off, so that no autofill service stores the text. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  return (
    <NativeTextInput
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={useAppColorScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={useColors().textSecondary}
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

// A line height would misalign the text of a single-line input on iOS.
const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.item.fontFamily,
    fontSize: TEXT_VARIANTS.item.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
