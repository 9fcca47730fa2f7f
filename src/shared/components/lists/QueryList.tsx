import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useCallback } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/tokens';
import { useScrollPaddingBottom } from '../layout/bottomInset';
import { OfflineNotice } from '../states/OfflineState';
import { QueryFallback, type QueryFallbackProps, type QueryState } from '../states/QueryFallback';
import { useRefreshControl } from './useRefreshControl';

export interface QueryListProps<Item>
  extends
    QueryFallbackProps,
    Omit<FlashListProps<Item>, 'data' | 'onRefresh' | 'ListEmptyComponent'> {
  query: QueryState;
  items: readonly Item[] | undefined;
  /** An `EmptyState`. */
  empty: ReactNode;
  /** The space between rows, 12 by default. */
  gap?: number;
  /** The horizontal padding, 20 by default. */
  gutter?: number;
  hasFloatingButton?: boolean;
  /** Replaces the refetch of `query` on pull to refresh. `null` turns the gesture off. */
  onRefresh?: (() => Promise<unknown>) | null;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList would otherwise keep a row that is added at the top out of view.
const noScrollAnchoring = { disabled: true };

/** A virtualized list with every state of its query, pull to refresh and the bottom inset. */
export function QueryList<Item>({
  query,
  items,
  skeleton,
  empty,
  unavailable,
  gap = layout.cardGap,
  gutter = layout.gutter,
  hasFloatingButton,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}: QueryListProps<Item>) {
  const paddingBottom = useScrollPaddingBottom(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh ?? undefined);
  const Separator = useCallback(() => <View style={{ height: gap }} />, [gap]);
  const hasData = query.data !== undefined;

  return (
    <View className="flex-1">
      {hasData && <OfflineNotice />}
      <FlashList
        data={hasData ? items : undefined}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <View className="grow" style={{ paddingHorizontal: layout.gutter - gutter }}>
            {hasData ? (
              empty
            ) : (
              <QueryFallback query={query} skeleton={skeleton} unavailable={unavailable} />
            )}
          </View>
        }
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={noScrollAnchoring}
        contentContainerStyle={[
          { flexGrow: 1, paddingHorizontal: gutter, paddingBottom },
          contentContainerStyle,
        ]}
        {...listProps}
      />
    </View>
  );
}
