import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow } from '@/components/settings/ContactRow';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Headline } from '@/components/ui/Hero';
import { ListGroup } from '@/components/ui/List';
import { Logo } from '@/components/ui/Logo';
import { StackPage } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { APP_VERSION } from '@/platform/appInfo';

const CREDITS = ['quran', 'translations', 'hadith', 'quotes', 'typefaces', 'data'] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackPage title={t('about.title')}>
      <Column align="center">
        <Logo size={72} />
        <Headline title={t('common.appName')} message={t('about.version', { version: APP_VERSION })} />
      </Column>
      <Card title={t('about.privacyTitle')}>
        <Text>{t('about.privacy')}</Text>
      </Card>
      <Card title={t('about.calculatorsTitle')}>
        <Text>{t('about.scholarNote')}</Text>
      </Card>
      <Card title={t('about.creditsTitle')}>
        {CREDITS.map((credit) => (
          <Column key={credit} gap={0}>
            <Text variant="bodyStrong">{t(`about.credits.${credit}.title`)}</Text>
            <Text color="secondary">{t(`about.credits.${credit}.text`)}</Text>
          </Column>
        ))}
      </Card>
      <ListGroup>
        <ContactRow />
      </ListGroup>
    </StackPage>
  );
}
