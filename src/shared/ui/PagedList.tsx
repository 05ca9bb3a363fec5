import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getVisibleData } from '../api/queries';
import { SPACING } from '../tokens/layout';
import { useColors } from '../tokens/useColors';
import { ErrorState } from './ErrorState';
import { TextButton } from './TextButton';
import { useRefreshControl } from './useRefreshControl';

type PagedListProps<Item> = Omit<FlatListProps<Item>, 'data'> & {
  ref?: Ref<FlatList<Item>>;
  /** A query built with `createPagedQueryOptions`. */
  query: UseInfiniteQueryResult<Item[]>;
  skeleton: ReactElement;
  errorTitle: string;
  emptyState: ReactElement;
};

/** A virtualised list with pagination, pull to refresh, and loading, failed and empty states. */
export const PagedList = <Item,>({
  query,
  skeleton,
  errorTitle,
  emptyState,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const items = getVisibleData(query);

  const renderPlaceholder = (): ReactElement => {
    if (items) {
      return emptyState;
    }
    return query.error ? (
      <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />
    ) : (
      skeleton
    );
  };

  const renderFooter = (): ReactElement | null => {
    if (!items || !query.hasNextPage) {
      return null;
    }
    return query.isFetchingNextPage ? (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    ) : (
      <TextButton label={t('common.loadMore')} onPress={query.fetchNextPage} />
    );
  };

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  return (
    <FlatList
      data={items}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      tabIndex={0}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.gap },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  spinner: { padding: SPACING.gap },
});
