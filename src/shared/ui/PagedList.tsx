import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {QueryFallback} from './QueryFallback';
import type {SkeletonRow} from './Skeleton';
import {spacing} from './theme';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement | null;
  skeletonRowHeight: number;
  emptyState?: ReactElement;
}

/** A virtualised list that loads its next page on scroll. Use it in a `Screen` that does not scroll. */
export const PagedList = <Item extends {id: string}>({
  query,
  renderItem,
  skeletonRowHeight,
  emptyState,
}: PagedListProps<Item>): ReactElement => {
  const insets = useSafeAreaInsets();
  const skeletonRows = Array<SkeletonRow>(query.data ? 1 : 4).fill({
    height: skeletonRowHeight,
  });
  const isComplete = query.data !== undefined && !query.hasNextPage;

  const handleEndReached = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  };

  return (
    <FlatList
      data={query.data}
      renderItem={({item}) => renderItem(item)}
      onEndReached={handleEndReached}
      ListEmptyComponent={isComplete ? emptyState : undefined}
      ListFooterComponent={
        isComplete ? undefined : (
          <QueryFallback query={query} skeletonRows={skeletonRows} />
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
