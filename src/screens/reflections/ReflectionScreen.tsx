import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReflectionCard } from '@/components/reflections/ReflectionCard';
import { StackPage } from '@/components/ui/Page';
import { getReflection, listReflections } from '@/domain/reflection';
import type { StackScreenProps } from '@/routes';

export function ReflectionScreen({ route }: StackScreenProps<'Reflection'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  return (
    <StackPage title={t('reflections.title')}>
      <ReflectionCard
        title={t('reflections.position', { id, total: listReflections().length })}
        reflection={getReflection(id)}
      />
    </StackPage>
  );
}
