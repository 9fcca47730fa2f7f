import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect } from 'react';

/** Scrolls to the top of the list whenever `unsentWrites`, newest first, gains a write. */
export function useScrollToNewWrite<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  unsentWrites: readonly { id: string }[],
): void {
  const newestWriteId = unsentWrites[0]?.id;

  useEffect(() => {
    if (newestWriteId) {
      listRef.current?.scrollToTop();
    }
  }, [listRef, newestWriteId]);
}
