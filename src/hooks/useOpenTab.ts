import { StackActions, useNavigation } from '@react-navigation/native';

import type { RecordFilter } from '@/domain/recordFilter';
import type { TabParamList } from '@/routes';
import { replaceFilter } from '@/state/recordListStore';

/** The returned function closes every pushed screen, and selects a tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (tab) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab }));
}

export function useOpenRecords(): (filter: RecordFilter) => void {
  const openTab = useOpenTab();
  return (filter) => {
    replaceFilter(filter);
    openTab('Records');
  };
}
