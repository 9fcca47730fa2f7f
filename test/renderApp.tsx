import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../src/core/App';
import { useSheetStore } from '../src/shared/components/sheet/sheetStore';
import { hideToast } from '../src/shared/components/toast/toastStore';
import { navigationRef } from '../src/shared/navigation/navigationRef';
import { openRoute, useRouteStore } from '../src/shared/navigation/openRoute';
import type { RootParamList, RouteName } from '../src/shared/navigation/types';
import { resetMemory } from './environment';
import type { FakePlatform } from './fakes/createFakePlatform';

/**
 * Starts the whole app, and opens `route`, such as `/topics/42`, above Home. To simulate a restart,
 * call `screen.unmount()` and then this function again.
 */
export async function renderApp(
  { platform }: { platform: FakePlatform },
  { route }: { route?: string } = {},
) {
  resetMemory();
  hideToast();
  useSheetStore.setState({ sheets: [] });
  useRouteStore.setState({}, true);

  render(<App platform={platform} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    await act(async () => openRoute(route));
  }
}

/** Opens a screen by name, for routes that have no path. */
export async function navigateTo<Name extends RouteName>(name: Name, params?: RootParamList[Name]) {
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
