import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Background } from '@/components/ui/Background';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollLayout } from '@/components/ui/ScrollLayout';
import { NewerDatabaseError } from '@/db/migrate';
import { restartApp } from '@/state/sessionStore';

export function ErrorScreen({ reason }: { reason: 'crash' | 'startup' | 'newerDatabase' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Background>
      <ScrollLayout
        isCentered
        footer={<Button icon="refresh" label={t('common.retry')} onPress={restartApp} />}
      >
        <EmptyState
          icon={reason === 'newerDatabase' ? 'system-update' : 'error-outline'}
          title={t(`errors.${reason}.title`)}
          message={t(`errors.${reason}.message`)}
        />
      </ScrollLayout>
    </Background>
  );
}

export function StartupErrorScreen({ error }: { error: unknown }): ReactNode {
  return <ErrorScreen reason={error instanceof NewerDatabaseError ? 'newerDatabase' : 'startup'} />;
}
