import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStylesHook } from '../../theme';
import type { QueryStatus } from '../../types/queryStatus';
import type { Action } from '../common/AppButton';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { PendingState } from '../common/PendingState';
import { SkeletonRows } from '../common/Skeleton';
import { AddButton } from './AddButton';

/** A query or an infinite query. */
interface ListQuery extends QueryStatus {
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

export interface DataListProps<Item> {
  /** `undefined` until the first page has loaded. */
  items: readonly Item[] | undefined;
  query: ListQuery;
  renderItem: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  /** Pass it only while a search or filter applies. An empty list is then the no-match state. */
  onClearFilters?: () => void;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactNode;
  /** The floating button. It is hidden while the empty state offers an action of its own. */
  addAction?: Action;
}

export function DataList<Item extends { id: string }>({
  items,
  query,
  renderItem,
  emptyState,
  onClearFilters,
  header,
  addAction,
}: DataListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const hasEmptyStateAction = items?.length === 0 && !onClearFilters && Boolean(emptyState.action);

  function renderPlaceholder(): ReactElement {
    if (items === undefined) {
      return <PendingState query={query} />;
    }
    if (onClearFilters) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('states.noMatch.title')}
          message={t('states.noMatch.message')}
          action={{ label: t('states.noMatch.action'), onPress: onClearFilters }}
        />
      );
    }
    return <EmptyState {...emptyState} />;
  }

  return (
    <View style={styles.container}>
      <FlashList
        testID="data-list"
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          query.hasNextPage && !query.error ? <SkeletonRows rowCount={1} /> : null
        }
        onEndReached={() => {
          if (query.hasNextPage) {
            void query.fetchNextPage?.();
          }
        }}
        onEndReachedThreshold={1}
        // A row that is added at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={addAction ? styles.contentAboveButton : styles.content}
      />
      {addAction && !hasEmptyStateAction && <AddButton {...addAction} />}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, sizes }) => {
  const content = { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.sm };
  return {
    container: { flex: 1 },
    content,
    contentAboveButton: { ...content, paddingBottom: sizes.mainControl + spacing.xxl },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    item: { paddingBottom: spacing.sm },
  };
});
