import { createContext, useContext } from 'react';

interface SheetState {
  isClosing: boolean;
  close: () => void;
}

export const SheetContext = createContext<SheetState | undefined>(undefined);

export function useSheetState(): SheetState {
  const state = useContext(SheetContext);
  if (!state) {
    throw new Error('useSheetState was called outside an element that was passed to showSheet.');
  }
  return state;
}

/** Returns the function that closes the sheet that the calling component is in. */
export function useCloseSheet(): () => void {
  return useSheetState().close;
}

export function useIsInSheet(): boolean {
  return useContext(SheetContext) !== undefined;
}
