import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { deleteAllData } from '@/db/backupRepository';
import { useAction } from '@/hooks/useAction';
import { requestCredential } from '@/state/lockStore';
import { useServices } from '@/state/services';
import { restartApp } from '@/state/sessionStore';

type ResetPageProps = { title: string; message: string; requiresCredential: boolean; onBack: () => void };

/** The typed reset, for Settings and for a forgotten credential. */
export function ResetPage({ title, message, requiresCredential, onBack }: ResetPageProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const [typedWord, setTypedWord] = useState('');
  const expectedWord = t('reset.word');

  const resetAction = useAction(async () => {
    if (requiresCredential && !(await requestCredential())) return;
    await database.runTransaction(deleteAllData);
    // Startup finds the database empty, and clears the preferences, the lock secret and the cache.
    restartApp();
  });

  const footer = (
    <>
      {resetAction.error && <ErrorNotice text={t('reset.failed')} />}
      <Button
        variant="danger"
        label={t('reset.confirm')}
        disabled={typedWord.trim().toUpperCase() !== expectedWord}
        isBusy={resetAction.isPending}
        onPress={resetAction.run}
      />
    </>
  );

  return (
    <Page title={t('reset.title')} onBack={onBack} footer={footer}>
      <Hero icon="delete-forever" tone="danger" title={title} message={message} />
      <Card>
        <TextField
          label={t('reset.prompt', { word: expectedWord })}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedWord}
          onChangeText={setTypedWord}
        />
      </Card>
      <Notice icon="settings-backup-restore" tone="accent" text={t('reset.backupNote')} />
    </Page>
  );
}
