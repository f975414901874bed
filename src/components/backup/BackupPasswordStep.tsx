import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createBackupFile,
  MIN_PASSWORD_LENGTH,
  type BackupFile,
  type ExportStage,
} from '@/backup/exportBackup';
import { FileErrorNotice } from '@/components/files/FileErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { StackPage } from '@/components/ui/Page';
import { PasswordField } from '@/components/ui/PasswordField';
import { countCharacters } from '@/domain/record';
import { useRecordCount } from '@/hooks/queries/records';
import { useAction, waitForPaint } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useUnsavedWork';
import { requestCredential } from '@/state/lockStore';
import { usePreferencesStore } from '@/state/preferencesStore';
import { useServices } from '@/state/services';

import { StageList } from './StageList';

export function BackupPasswordStep({ onCreated }: { onCreated: (file: BackupFile) => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const recordCount = useRecordCount();
  const [password, setPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [stage, setStage] = useState<ExportStage | null>(null);
  useDiscardGuard(password !== '');

  async function showStage(nextStage: ExportStage): Promise<void> {
    setStage(nextStage);
    await waitForPaint();
  }

  const createAction = useAction(
    async () => {
      if (!(await requestCredential())) return;
      onCreated(
        await createBackupFile(services, {
          password,
          preferences: usePreferencesStore.getState(),
          onStage: showStage,
        }),
      );
    },
    () => setStage(null),
  );

  const isLongEnough = countCharacters(password) >= MIN_PASSWORD_LENGTH;
  const isRepeating = repeatedPassword !== '';
  const isMatching = repeatedPassword === password;
  const lengthRule = { minLength: MIN_PASSWORD_LENGTH };

  const footer = (
    <>
      <FileErrorNotice error={createAction.error} />
      <Button
        label={t('backup.create')}
        disabled={!isLongEnough || !isMatching}
        isBusy={createAction.isPending}
        onPress={createAction.run}
      />
    </>
  );

  return (
    <StackPage title={t('backup.title')} footer={footer}>
      <Hero
        icon="enhanced-encryption"
        tone="accent"
        title={t('backup.heading')}
        message={recordCount === undefined ? '' : t('backup.message', { count: recordCount })}
      />
      {stage ? (
        <StageList currentStage={stage} />
      ) : (
        <Card>
          <PasswordField
            label={t('common.password')}
            hint={t('backup.passwordHint', lengthRule)}
            error={isRepeating && !isLongEnough ? t('backup.passwordTooShort', lengthRule) : undefined}
            value={password}
            onChangeText={setPassword}
          />
          <PasswordField
            label={t('backup.repeatPassword')}
            error={isRepeating && !isMatching ? t('backup.passwordMismatch') : undefined}
            value={repeatedPassword}
            onChangeText={setRepeatedPassword}
          />
        </Card>
      )}
      <Notice icon="key" tone="warning" text={t('backup.passwordWarning')} />
    </StackPage>
  );
}
