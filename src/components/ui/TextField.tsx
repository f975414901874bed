import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Field, useInputFrameStyles, type FieldProps } from './Field';
import { TextInput } from './TextInput';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    /** Drawn inside the frame, after the text. */
    accessory?: ReactNode;
    onFocusChange?: (isFocused: boolean) => void;
  };

export function TextField({
  label,
  counter,
  hint,
  error,
  accessory,
  onFocusChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Field label={label} counter={counter} hint={hint} error={error}>
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          error !== undefined && frameStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={inputProps.multiline && styles.multiline}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 80, maxHeight: 160, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
