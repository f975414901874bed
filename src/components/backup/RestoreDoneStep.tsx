import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Headline, Hero } from '@/components/ui/Hero';
import { StackPage } from '@/components/ui/Page';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useSettingsStore } from '@/state/settingsStore';

export function RestoreDoneStep({ recordCount }: { recordCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const lockEnabled = useSettingsStore((settings) => settings.lockEnabled);
  useAnnouncement(t('restore.doneHeading'));

  return (
    <StackPage
      title={t('restore.title')}
      footer={<Button label={t('common.done')} onPress={() => openTab('Journey')} />}
    >
      <Hero
        icon="check-circle"
        tone="success"
        title={t('restore.doneHeading')}
        message={t('restore.doneMessage', { count: recordCount })}
      />
      {!lockEnabled && (
        <Card>
          <Headline title={t('restore.lockOfferTitle')} message={t('restore.lockOfferMessage')} />
          <Button
            variant="secondary"
            icon="lock"
            label={t('restore.lockOffer')}
            onPress={() => navigation.dispatch(StackActions.replace('LockSettings'))}
          />
        </Card>
      )}
    </StackPage>
  );
}
