import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import { QueryState } from './QueryState';
import { getVisibleData, type Query } from './queryStatus';
import { StaleDataBanner } from './StaleDataBanner';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl } from './useRefreshControl';

export interface ListQuery extends Query<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

export interface ListItem {
  key: string;
  /** Items of one type share recycled views. */
  type?: string;
}

interface QueryListProps<Item extends ListItem> {
  /** The source of `items`. An infinite query loads its next page near the end of the list. */
  query: ListQuery;
  /** Further queries that the header shows; they are refreshed with the list. */
  headerQueries?: Query<unknown>[];
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** A virtualised list with every query state, pull to refresh and paging. */
export function QueryList<Item extends ListItem>(props: QueryListProps<Item>): ReactElement {
  const { query, headerQueries = [], items, renderItem, header, skeleton, empty } = props;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const queries = [query, ...headerQueries];
  // Try again covers the header's queries too.
  const retryQuery = {
    ...query,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => queries.map(({ refetch }) => refetch()),
  };
  const isGone = query.currentData !== undefined && getVisibleData(query) === undefined;

  return (
    <FlashList
      tabIndex={0}
      data={isGone ? [] : items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // By default the list holds its position, which hides an item that arrives on top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentStyle()}
      refreshControl={useRefreshControl(queries)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.()}
      ListHeaderComponent={
        <View className="gap-3">
          <StaleDataBanner queries={queries} />
          {header}
          <View />
        </View>
      }
      ListEmptyComponent={
        <QueryState query={retryQuery} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} className="py-4" />
        ) : null
      }
    />
  );
}
