import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/List';
import { useBiometricSupport } from '@/hooks/queries/biometrics';
import { useSettingsStore } from '@/state/settingsStore';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const { lockEnabled, lockMethod, credentialType } = useSettingsStore();
  const navigation = useNavigation();
  const biometricName = t(`lock.biometricTypes.${useBiometricSupport().type}`);
  const credentialName = t(`lock.${credentialType}.name`);
  const methodName = lockMethod === 'biometric' ? `${biometricName} + ${credentialName}` : credentialName;

  return (
    <ListRow
      icon="lock"
      title={t('lock.title')}
      value={lockEnabled ? methodName : t('lock.off')}
      onPress={() => navigation.navigate('LockSettings')}
    />
  );
}
