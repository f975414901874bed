import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggleButton = (
    <View style={styles.toggle}>
      <IconButton
        variant="plain"
        color="secondary"
        icon={isVisible ? 'visibility-off' : 'visibility'}
        label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
        onPress={() => setIsVisible(!isVisible)}
      />
    </View>
  );
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={toggleButton}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -10 } });
