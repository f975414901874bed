import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReflectionCard } from '@/components/reflections/ReflectionCard';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Header, TabPage } from '@/components/ui/Page';
import { getDailyReflection, listReflections, REFLECTION_TYPES } from '@/domain/reflection';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentDate } from '@/state/currentDateStore';
import { REFLECTION_ICONS } from '@/theme/icons';

export function ReflectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();

  return (
    <TabPage header={<Header title={t('tabs.Reflections')} />}>
      <ReflectionCard
        title={t('reflections.today', { date: formatDate(currentDate, 'dayMonth') })}
        reflection={getDailyReflection(currentDate)}
      />
      <ListGroup title={t('reflections.browseAll')}>
        {REFLECTION_TYPES.map((type) => (
          <ListRow
            key={type}
            {...REFLECTION_ICONS[type]}
            title={t(`reflections.groups.${type}`)}
            value={formatNumber(listReflections(type).length)}
            onPress={() => navigation.navigate('ReflectionList', { type })}
          />
        ))}
      </ListGroup>
    </TabPage>
  );
}
