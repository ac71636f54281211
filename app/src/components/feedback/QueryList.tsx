import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';

import { useBottomClearance } from '@/components/layout/clearance';
import { Button } from '@/components/ui/Button';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { colors, space } from '@/theme/tokens';

import { ListCell } from './ListCell';
import { MissingData, StaleNotice, usableData, type QueryState } from './QueryView';
import { toast } from './toast';

interface Paging {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  /** An infinite query loads its next page as the end comes near. */
  query: QueryState<unknown> & Paging;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem: (item: Item) => ReactElement;
  /** Tells kinds of rows apart, such as headings and cards. */
  typeOf?: (item: Item) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** What pulling down does, when that is more than a refetch. */
  onRefresh?: () => Promise<unknown>;
}

// Otherwise a row added at the top would land above the visible part.
const FOLLOW_CHANGES = { disabled: true };

/** A query as a list, with its states, paging, and refresh by pull or focus. It fills a `Screen`. */
export function QueryList<Item>(props: QueryListProps<Item>) {
  const { query, items, keyOf, renderItem, typeOf, empty, skeleton, header, footer } = props;
  useRefetchOnFocus(query);
  const [refreshing, setRefreshing] = useState(false);
  const paddingBottom = useBottomClearance();
  const loaded = usableData(query) !== undefined;

  const refresh = () => {
    setRefreshing(true);
    void (props.onRefresh ?? query.refetch)()
      .catch(toast.error)
      .finally(() => setRefreshing(false));
  };
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  };

  return (
    <FlashList
      data={loaded ? items : undefined}
      keyExtractor={keyOf}
      getItemType={typeOf}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      maintainVisibleContentPosition={FOLLOW_CHANGES}
      keyboardShouldPersistTaps="handled"
      // A browser would drop the focus on any scroll, also one caused by new results.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      onEndReached={query.isFetchNextPageError ? undefined : loadMore}
      onEndReachedThreshold={0.5}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {loaded && !query.isFetchNextPageError && <StaleNotice query={query} />}
          {/* Ends the header with a gap, and only when it has something in it. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.row}>
          {loaded ? empty : <MissingData query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.row, { paddingBottom }]}>
          {query.hasNextPage && (
            <Button
              label={query.isFetchNextPageError ? "Couldn't load more. Try again" : 'Show more'}
              variant="secondary"
              loading={query.isFetchingNextPage}
              onPress={loadMore}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  row: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
