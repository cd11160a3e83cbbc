import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {TextButton} from '../controls/TextButton';
import {QueryContent, type QueryState} from '../feedback/QueryContent';
import {useBottomPadding} from '../layout/useBottomPadding';
import {PullToRefresh} from './PullToRefresh';

/** The result of `usePagedQuery`, or of `useQuery` for an unpaged list. */
export type PagedQueryState = QueryState<unknown> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  loadMore?: () => void;
};

export type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> & {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQueryState;
  items: readonly Item[] | undefined;
  /** Shown until the first page arrives. */
  skeleton?: ReactElement;
  empty?: ReactElement;
  /** For a list whose header leaves little room for the error state. */
  isCompact?: boolean;
};

/** A FlashList with the screen gutter and every state of its query. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  empty,
  isCompact,
  contentContainerStyle,
  ListFooterComponent,
  ...listProps
}: PagedListProps<Item>) {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton} isCompact={isCompact}>
          {() => empty}
        </QueryContent>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <NextPageFooter query={query} />
        ) : (
          ListFooterComponent
        )
      }
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        !items?.length && styles.emptyContent,
        {paddingBottom},
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

export function NextPageFooter({query}: {query: PagedQueryState}) {
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator
          accessibilityLabel="Loading more"
          color={colors.textSecondary}
        />
      ) : (
        <TextButton
          label={
            query.isFetchNextPageError
              ? 'Couldn’t load more. Try again'
              : 'Show more'
          }
          onPress={query.loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter},
  emptyContent: {flexGrow: 1},
  footer: {alignItems: 'center', justifyContent: 'center', minHeight: 64},
});
