import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomMargin } from '@/hooks/useLayout';
import { GAP, GUTTER } from '@/theme/metrics';

import { Background } from './Background';
import { Column } from './Flex';
import { Header } from './Page';

type ListPageProps<Item> = {
  title: string;
  /** Stays above the list. */
  toolbar: ReactNode;
  /** A new `listKey` starts the list from its top. */
  listKey?: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  emptyState?: ReactElement;
  footer?: ReactNode;
};

/** A pushed screen whose content is one virtualised list. */
export function ListPage<Item>({
  title,
  toolbar,
  listKey,
  items,
  renderItem,
  emptyState,
  footer,
}: ListPageProps<Item>): ReactNode {
  const navigation = useNavigation();
  const paddingBottom = useBottomMargin() + 6;
  return (
    <Background>
      <Header title={title} onBack={navigation.goBack} />
      <Column style={styles.toolbar}>{toolbar}</Column>
      <FlashList
        key={listKey}
        data={items}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Lets a hardware keyboard scroll rows that have no control.
        tabIndex={0}
        contentContainerStyle={{ paddingBottom: footer ? 0 : paddingBottom }}
      />
      {footer && <Column style={[styles.footer, { paddingBottom }]}>{footer}</Column>}
    </Background>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  item: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  footer: { paddingHorizontal: GUTTER, paddingTop: GAP },
});
