import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Hint } from '@/components/ui/Message';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ZakatType } from '@/domain/record';
import { NISAB_GRAMS } from '@/domain/zakat/nisab';
import { closeSheet, openSheet } from '@/state/sheetStore';

const TOPICS = {
  maal: ['nisab', 'haul', 'basis', 'maal'],
  fitr: ['fitr'],
  agricultural: ['nisab', 'agricultural'],
  business: ['nisab', 'haul', 'basis', 'business'],
  income: ['nisab', 'income'],
} as const;

function GuideSheet({ type }: { type: ZakatType }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('guide.title')}>
      {TOPICS[type].map((topic) => (
        <Column key={topic} gap={2}>
          <Text role="heading" variant="itemStrong">
            {t(`guide.${topic}.title`)}
          </Text>
          <Text color="secondary">{t(`guide.${topic}.text`, NISAB_GRAMS)}</Text>
        </Column>
      ))}
      <Hint icon="info-outline" text={t('about.scholarNote')} />
      <Button variant="secondary" label={t('common.done')} onPress={closeSheet} />
    </Sheet>
  );
}

export function GuideButton({ type }: { type: ZakatType }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="help-outline"
      label={t('guide.title')}
      onPress={() => openSheet(<GuideSheet type={type} />)}
    />
  );
}
