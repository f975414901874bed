import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SnippetCard } from '@/components/reflections/SnippetCard';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listReflections, REFLECTION_TYPES, type ReflectionType } from '@/domain/reflection';
import type { StackScreenProps } from '@/routes';

export function ReflectionListScreen({ route, navigation }: StackScreenProps<'ReflectionList'>): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<ReflectionType | undefined>(route.params.type);
  const options = [
    { value: undefined, label: t('common.all') },
    ...REFLECTION_TYPES.map((value) => ({ value, label: t(`reflections.groups.${value}`) })),
  ];

  return (
    <ListPage
      title={t('reflections.browseAll')}
      toolbar={
        <SegmentedControl
          label={t('reflections.typeFilter')}
          options={options}
          value={type}
          onChange={setType}
        />
      }
      listKey={type}
      items={listReflections(type)}
      renderItem={(reflection) => (
        <SnippetCard
          title={t(`reflections.types.${reflection.type}`)}
          reflection={reflection}
          onPress={() => navigation.navigate('Reflection', { id: reflection.id })}
        />
      )}
    />
  );
}
