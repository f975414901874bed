import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { decryptArchive } from '@/backup/archive';
import type { BackupContents } from '@/backup/contents';
import type { PickedBackup } from '@/backup/restoreBackup';
import { FileErrorNotice } from '@/components/files/FileErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { StackPage } from '@/components/ui/Page';
import { PasswordField } from '@/components/ui/PasswordField';
import { useAction, waitForPaint } from '@/hooks/useAction';
import { useServices } from '@/state/services';

type RestorePasswordStepProps = {
  backup: PickedBackup;
  onDecrypted: (contents: BackupContents) => void;
  onChangeFile: () => void;
};

export function RestorePasswordStep({
  backup,
  onDecrypted,
  onChangeFile,
}: RestorePasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const { cryptoProvider } = useServices();
  const [password, setPassword] = useState('');

  const decryptAction = useAction(async () => {
    await waitForPaint();
    onDecrypted(await decryptArchive(backup.archive, password, cryptoProvider));
  });

  function changePassword(text: string): void {
    setPassword(text);
    decryptAction.clearError();
  }

  function submitPassword(): void {
    if (password !== '') decryptAction.run();
  }

  const footer = (
    <>
      <FileErrorNotice error={decryptAction.error} />
      <Button
        label={t('restore.open')}
        disabled={password === ''}
        isBusy={decryptAction.isPending}
        onPress={submitPassword}
      />
    </>
  );

  return (
    <StackPage title={t('restore.title')} footer={footer}>
      <Hero icon="key" tone="accent" title={t('restore.passwordHeading')} message={backup.fileName} />
      <Card>
        <PasswordField
          label={t('common.password')}
          enterKeyHint="done"
          value={password}
          onChangeText={changePassword}
          onSubmitEditing={submitPassword}
        />
      </Card>
      <Button
        variant="link"
        label={t('common.chooseAnotherFile')}
        disabled={decryptAction.isPending}
        onPress={onChangeFile}
      />
    </StackPage>
  );
}
