import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { RadioList } from '@/components/ui/RadioList';
import { SwitchRow } from '@/components/ui/ToggleRow';
import type { LockMethod } from '@/domain/settings';
import { useLockSettings } from '@/hooks/lock/useLockSettings';
import { useBiometricSupport } from '@/hooks/queries/biometrics';
import { useSettingsStore } from '@/state/settingsStore';
import { BIOMETRIC_ICONS } from '@/theme/icons';

export function LockSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { lockEnabled, lockMethod, credentialType } = useSettingsStore();
  const { type: biometricType, isEnrolled } = useBiometricSupport();
  const { selectMethod, changeCredential } = useLockSettings();

  return (
    <StackPage title={t('lock.title')}>
      <ListGroup>
        <SwitchRow
          icon="lock"
          tone="accent"
          title={t('lock.switchLabel')}
          subtitle={t('lock.switchHint')}
          isChecked={lockEnabled}
          onChange={(isChecked) => selectMethod(isChecked ? 'pin' : null)}
        />
      </ListGroup>
      <ListGroup title={t('lock.method')}>
        <RadioList<LockMethod | null>
          label={t('lock.method')}
          options={[
            {
              value: 'biometric',
              icon: BIOMETRIC_ICONS[biometricType],
              label: t(`lock.biometricTypes.${biometricType}`),
              subtitle: isEnrolled ? t('lock.biometricHint') : t('lock.notEnrolled'),
              disabled: !isEnrolled,
            },
            { value: 'pin', icon: 'dialpad', label: t('lock.pin.name'), subtitle: t('lock.pin.rule') },
            {
              value: 'pattern',
              icon: 'pattern',
              label: t('lock.pattern.name'),
              subtitle: t('lock.pattern.rule'),
            },
          ]}
          value={lockEnabled ? lockMethod : null}
          onChange={selectMethod}
        />
      </ListGroup>
      {lockEnabled && (
        <ListGroup>
          <ListRow icon="lock-reset" title={t(`lock.${credentialType}.change`)} onPress={changeCredential} />
        </ListGroup>
      )}
      <Notice icon="key" tone="warning" text={t('lock.recoveryNote')} />
    </StackPage>
  );
}
