import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';

const maxDistanceAtEnd = 40;

export function getDistanceToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

/**
 * Keeps a list that starts at its end there until the user scrolls away. FlashList follows new
 * rows by itself, but not a row that grows or a viewport that shrinks for the keyboard.
 */
export function useEndAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const isAtEnd = useRef(true);
  return {
    trackScroll: (event: NativeScrollEvent) => {
      isAtEnd.current = getDistanceToEnd(event) <= maxDistanceAtEnd;
    },
    keepEndVisible: () => {
      if (isAtEnd.current) {
        listRef.current?.scrollToEnd({ animated: false });
      }
    },
  };
}
