import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetPage } from '@/components/settings/ResetPage';
import type { StackScreenProps } from '@/routes';

export function ResetScreen({ navigation }: StackScreenProps<'Reset'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ResetPage
      requiresCredential
      title={t('reset.heading')}
      message={t('reset.message')}
      onBack={navigation.goBack}
    />
  );
}
