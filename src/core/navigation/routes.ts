import type { FunctionComponent } from 'react';
import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { RouteSettings } from '../../shared/navigation/types';
import { features } from '../features';
import { TabNavigator } from './TabNavigator';

export interface Route extends RouteSettings {
  name: string;
  component: FunctionComponent<never>;
}

/** The route that a link opens if no path matches it. */
export const unavailableRouteName = 'Unavailable';

/** Every route of the root stack. The first route of each `access` value is its initial screen. */
export const routes: Route[] = [
  // The tabs position the minimized room themselves, above the tab bar.
  { name: 'Tabs', component: TabNavigator, hidesMinimizedRoom: true },
  { name: unavailableRouteName, component: UnavailableScreen },
  ...features.flatMap((feature) =>
    Object.entries<Omit<Route, 'name'>>(feature.routes).map(([name, route]) => ({
      name,
      ...route,
    })),
  ),
];
