import { useEffect, useMemo } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SheetContext } from './sheetContext';
import {
  closeSheet,
  removeSheet,
  sheetAnimationMs,
  type SheetEntry,
  useSheetStore,
} from './sheetStore';

function HostedSheet({ entry: { id, element, isClosing } }: { entry: SheetEntry }) {
  const state = useMemo(() => ({ isClosing, close: () => closeSheet(id) }), [id, isClosing]);

  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => removeSheet(id), sheetAnimationMs);
      return () => clearTimeout(timer);
    }
  }, [id, isClosing]);

  useEffect(() => {
    if (isClosing || Platform.OS !== 'android') {
      return;
    }
    // The newest listener runs first, so Android's Back closes the top sheet before it navigates.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet(id);
      return true;
    });
    return () => subscription.remove();
  }, [id, isClosing]);

  return <SheetContext value={state}>{element}</SheetContext>;
}

/** Renders the sheets of `showSheet`. The app mounts it once, above the navigator. */
export function SheetHost() {
  const sheets = useSheetStore((state) => state.sheets);
  return sheets.map((entry) => <HostedSheet key={entry.id} entry={entry} />);
}
