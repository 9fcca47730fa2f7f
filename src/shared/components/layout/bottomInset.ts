import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/tokens';

interface BottomEdge {
  /** The height that overlaps the bottom of the screen's content. */
  inset: number;
  /** The height of the bar that is docked below the screen. */
  dockHeight: number;
}

export const BottomEdgeContext = createContext<BottomEdge | undefined>(undefined);

/** The safe-area inset, or a minimum margin on a phone that has none. */
export function useSafeBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, layout.cardGap);
}

export function useBottomEdge(): BottomEdge {
  const safeBottomMargin = useSafeBottomMargin();
  return useContext(BottomEdgeContext) ?? { inset: safeBottomMargin, dockHeight: 0 };
}

/** The padding that keeps content clear of the home bar, the tab bar and the minimized room. */
export function useBottomInset(): number {
  return useBottomEdge().inset;
}

/** The bottom padding of scrolling content, so that nothing floats over its last row. */
export function useScrollPaddingBottom(hasFloatingButton = false): number {
  const floatingButtonHeight = hasFloatingButton ? layout.floatingButtonSize + layout.cardGap : 0;
  return useBottomInset() + floatingButtonHeight + layout.cardGap;
}
