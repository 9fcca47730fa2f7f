import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';
import type { Unsubscribe } from '../../platform/subscription';
import type { WriteType } from '../offline/writeType';

export type TabName = 'Feed' | 'Forum' | 'Rooms' | 'Messages' | 'Profile';
export type TabParamList = Record<TabName, undefined>;

/** The routes that shared components open. Each feature declares its others in `feature.ts`. */
export interface SharedParamList {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  UserProfile: { userId: string };
}

export type RouteName = keyof ReactNavigation.RootParamList;
export type RootParamList = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;

/** Which session state a route belongs to. An `always` route is reachable in all of them. */
export type RouteAccess = 'signedOut' | 'profileSetup' | 'signedIn' | 'always';

export interface RouteSettings {
  /** The pattern that `targetRoute` values and floodlight:// URLs match: `topics/:topicId`. */
  path?: string;
  /** Converts path and query parameters, which are strings otherwise. */
  parse?: Record<string, (value: string) => unknown>;
  /** `signedIn` by default. */
  access?: RouteAccess;
  hidesMinimizedRoom?: boolean;
  options?: NativeStackNavigationOptions;
}

/** What a feature contributes to the app. */
export interface Feature<ParamList> {
  routes: {
    [Name in keyof ParamList & RouteName]: RouteSettings & {
      component: FunctionComponent<ScreenProps<Name>>;
    };
  };
  /** The feature's kinds of queued writes. */
  writeTypes?: WriteType[];
  /** Runs when the app mounts, signed in or not. Returns the subscriptions that it made. */
  start?: () => Unsubscribe[];
}
