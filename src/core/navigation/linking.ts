import { getPathFromState, getStateFromPath, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { navigationRef } from '../../shared/navigation/navigationRef';
import { linkPrefix, openRoute, useRouteStore } from '../../shared/navigation/openRoute';
import { routes, unavailableRouteName } from './routes';

const screens = Object.fromEntries(
  routes.flatMap(({ name, path, parse }) => (path ? [[name, { path, parse }] as const] : [])),
);

/** Records the path of the focused screen, for `isRouteFocused`. */
export function updateFocusedRoute(): void {
  const route = navigationRef.getCurrentRoute();
  const hasPath = route !== undefined && route.name in screens;
  const focusedRoute = hasPath ? getPathFromState({ routes: [route] }, { screens }) : undefined;
  useRouteStore.setState({ focusedRoute });
}

function pushRoute(targetRoute: string): void {
  if (targetRoute !== useRouteStore.getState().focusedRoute) {
    const route = getStateFromPath(targetRoute, { screens })?.routes[0];
    navigationRef.dispatch(StackActions.push(route?.name ?? unavailableRouteName, route?.params));
  }
}

function openUrl(url: string | null | undefined): void {
  if (url?.startsWith(linkPrefix) && url !== linkPrefix) {
    openRoute(`/${url.slice(linkPrefix.length)}`);
  }
}

/** Passes floodlight:// URLs to `openRoute`. Returns the function that stops doing so. */
export function startLinking(): () => void {
  void Linking.getInitialURL().then(openUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
  return () => subscription.remove();
}

/** Pushes the route of `openRoute` above the current screen as soon as `canNavigate` is true. */
export function usePendingRoute(canNavigate: boolean): void {
  const pendingRoute = useRouteStore((state) => state.pendingRoute);

  useEffect(() => {
    if (canNavigate && pendingRoute !== undefined) {
      useRouteStore.setState({ pendingRoute: undefined });
      pushRoute(pendingRoute);
    }
  }, [canNavigate, pendingRoute]);
}
