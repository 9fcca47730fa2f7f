import { type InfiniteData, noop, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import type { Page } from './usePagedQuery';

/**
 * Updates the data of every query whose key starts with `queryKey`. A fetch in flight may return
 * older data, so `update` runs on its result too: it must set values, not increment them.
 */
export function updateCachedData<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () => {
      const { dataUpdatedAt: updatedAt, isInvalidated } = query.state;
      queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), { updatedAt });
      // `setQueryData` marks the data as valid, which would suppress a due refetch.
      if (isInvalidated) {
        query.invalidate();
      }
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      query.promise?.then(applyUpdate, noop);
    }
  }
}

/** Replaces the items of each page of the paged queries under `queryKey`. */
export function updatePagedItems<Item>(
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
): void {
  updateCachedData<InfiniteData<Page<Item>>>(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
  }));
}

export function updatePagedItem<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
  update: (item: Item) => Item,
): void {
  updatePagedItems<Item>(queryKey, (items) =>
    items.map((item) => (item.id === id ? update(item) : item)),
  );
}

export function removePagedItem(queryKey: QueryKey, id: string): void {
  updatePagedItems<{ id: string }>(queryKey, (items) => items.filter((item) => item.id !== id));
}

/** Puts `newItem` first, and removes the item with the same id from its previous index. */
export function prependPagedItem(queryKey: QueryKey, newItem: { id: string }): void {
  updatePagedItems<{ id: string }>(queryKey, (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== newItem.id);
    return pageIndex === 0 ? [newItem, ...otherItems] : otherItems;
  });
}
