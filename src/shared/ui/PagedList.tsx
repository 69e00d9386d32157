import {useCallback, type ReactElement} from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  type ListViewToken,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PagedHistory} from '../lib/pagedHistory';
import {QueryFallback} from './QueryFallback';
import type {SkeletonRow} from './Skeleton';
import {spacing} from './theme';

interface PagedListProps<Item> {
  history: PagedHistory<Item>;
  /** Runs for every mounted row as the list scrolls, so it should return a memoised component. */
  renderItem: (item: Item) => ReactElement;
  estimatedRowHeight: number;
  emptyState?: ReactElement;
}

/** Rows stay mounted for two screens above and below the visible one. */
const WINDOW_SIZE = 5;
const PREFETCHED_ROW_COUNT = 10;

/** A virtualised list that fetches the pages that scroll into view. Use it in a `Screen` that does not scroll. */
export const PagedList = <Item extends {id: string}>({
  history: {items, isComplete, pagesQuery, requestItems},
  renderItem,
  estimatedRowHeight,
  emptyState,
}: PagedListProps<Item>): ReactElement => {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const skeletonRows = Array<SkeletonRow>(items ? 1 : 4).fill({
    height: estimatedRowHeight,
  });

  const handleViewableItemsChange = useCallback(
    ({viewableItems}: {viewableItems: ListViewToken[]}) => {
      const lastIndex = viewableItems.at(-1)?.index ?? 0;
      requestItems(lastIndex + 1 + PREFETCHED_ROW_COUNT);
    },
    [requestItems],
  );

  return (
    <FlatList
      data={items}
      renderItem={({item}) => renderItem(item)}
      initialNumToRender={Math.ceil(height / (estimatedRowHeight + spacing.sm))}
      windowSize={WINDOW_SIZE}
      onViewableItemsChanged={handleViewableItemsChange}
      ListEmptyComponent={isComplete ? emptyState : undefined}
      ListFooterComponent={
        isComplete ? undefined : (
          <QueryFallback query={pagesQuery} skeletonRows={skeletonRows} />
        )
      }
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + spacing.md},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter, gap: spacing.sm},
});
