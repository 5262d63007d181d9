import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { ApiList } from '@/hooks/use-api';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { QueryView, shownData } from './query-view';
import { Column, useBottomInset } from './screen';
import { EmptyState, type EmptyStateProps } from './states';

interface QueryListProps<Item> {
  query: ApiList<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls away with the rows. What should stay belongs in the screen's `toolbar`. */
  header?: ReactNode;
  testID?: string;
}

/** Fills a `<Screen scroll={false}>`. */
export function QueryList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  testID,
}: QueryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const items = shownData(query) ? query.items : [];
  return (
    <FlashList
      testID={testID}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <Column className="pb-3">{renderItem(item, index)}</Column>}
      // New rows arrive at the top, and should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={query.isError ? undefined : query.loadMore}
      contentContainerStyle={{ paddingBottom: useBottomInset() + 4 }}
      ListHeaderComponent={
        <Column className="gap-3 pt-3">
          {header}
          <QueryView query={query}>
            {() => (items.length > 0 ? null : <EmptyState {...empty} />)}
          </QueryView>
          {/* Makes a gap above the first row only when something stands before it. */}
          <View />
        </Column>
      }
      ListFooterComponent={
        items.length > 0 && query.hasNextPage ? (
          <Button
            testID="load-more"
            variant="ghost"
            label={t('common:loadMore')}
            loading={query.isFetchingNextPage}
            onPress={query.loadMore}
          />
        ) : null
      }
    />
  );
}
