import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { navigationRef } from '../../navigation/navigationRef';

export const sheetAnimationMs = 240;

export interface SheetEntry {
  id: number;
  element: ReactElement;
  /** The key of the route that was focused when the sheet opened. */
  routeKey?: string;
  isClosing: boolean;
  onClose?: () => void;
}

export const useSheetStore = create<{ sheets: SheetEntry[] }>(() => ({ sheets: [] }));

let lastSheetId = 0;

function getFocusedRouteKey(): string | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
}

/**
 * Shows `element`, which renders a `Sheet`, above the app and above any open sheet.
 * Returns a function that closes it. `onClose` runs once, however the sheet is closed.
 */
export function showSheet(element: ReactElement, onClose?: () => void): () => void {
  const id = ++lastSheetId;
  const entry = { id, element, routeKey: getFocusedRouteKey(), isClosing: false, onClose };
  Keyboard.dismiss();
  useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, entry] }));
  return () => closeSheet(id);
}

export function closeSheet(id: number): void {
  const entry = useSheetStore.getState().sheets.find((sheet) => sheet.id === id);
  if (!entry || entry.isClosing) {
    return;
  }
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheet === entry ? { ...sheet, isClosing: true } : sheet)),
  }));
  entry.onClose?.();
}

export function removeSheet(id: number): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
}

/** Closes the sheets whose screen has lost the focus. */
export function closeUnfocusedSheets(): void {
  const routeKey = getFocusedRouteKey();
  useSheetStore
    .getState()
    .sheets.filter((sheet) => sheet.routeKey !== routeKey)
    .forEach((sheet) => closeSheet(sheet.id));
}
