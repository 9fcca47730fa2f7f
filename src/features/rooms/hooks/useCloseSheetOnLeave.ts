import { useEffect } from 'react';
import { useCloseSheet } from '../../../shared/components/sheet/sheetContext';
import { useHasActiveRoom } from './useHasActiveRoom';

/** Closes the calling sheet when the user's stay in the room ends. */
export function useCloseSheetOnLeave(): void {
  const closeSheet = useCloseSheet();
  const hasActiveRoom = useHasActiveRoom();
  useEffect(() => {
    if (!hasActiveRoom) {
      closeSheet();
    }
  }, [hasActiveRoom, closeSheet]);
}
