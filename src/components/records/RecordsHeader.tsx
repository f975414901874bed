import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Header, HeaderBar } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { updateFilter, useRecordListStore } from '@/state/recordListStore';

export function RecordsHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSearching = useRecordListStore((list) => list.filter.searchText !== undefined);

  if (isSearching) {
    return (
      <HeaderBar>
        <Column flex={1}>
          <SearchField
            autoFocus
            label={t('records.searchPlaceholder')}
            onSearch={(searchText) => updateFilter({ searchText })}
          />
        </Column>
        <IconButton
          icon="close"
          label={t('records.closeSearch')}
          onPress={() => updateFilter({ searchText: undefined })}
        />
      </HeaderBar>
    );
  }

  const actions = (
    <>
      <IconButton
        icon="search"
        label={t('records.search')}
        onPress={() => updateFilter({ searchText: '' })}
      />
      <IconButton
        icon="bar-chart"
        label={t('insights.title')}
        onPress={() => navigation.navigate('Insights')}
      />
    </>
  );
  return <Header title={t('tabs.Records')} actions={actions} />;
}
