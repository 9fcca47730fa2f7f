import { create } from 'zustand';

export const linkPrefix = 'floodlight://';

interface RouteState {
  /** The route to open as soon as the navigator is ready and the user is signed in. */
  pendingRoute?: string;
  /** The path and query of the focused screen, if it has a path. */
  focusedRoute?: string;
}

export const useRouteStore = create<RouteState>(() => ({}));

/** Pushes the screen of `targetRoute`, such as `/topics/<id>?reply=12`, once that is possible. */
export function openRoute(targetRoute: string): void {
  useRouteStore.setState({ pendingRoute: targetRoute });
}

/** Reports whether the focused screen shows `targetRoute`. The query is ignored. */
export function isRouteFocused(targetRoute: string): boolean {
  return useRouteStore.getState().focusedRoute?.split('?')[0] === targetRoute.split('?')[0];
}

/** Converts `/topics/<id>` to `floodlight://topics/<id>`. */
export function createLinkUrl(targetRoute: string): string {
  return linkPrefix + targetRoute.replace(/^\//, '');
}
