import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type FunctionComponent, useState } from 'react';
import { View } from 'react-native';
import { SheetHost } from '../../shared/components/sheet/SheetHost';
import { closeUnfocusedSheets, useSheetStore } from '../../shared/components/sheet/sheetStore';
import { navigationRef } from '../../shared/navigation/navigationRef';
import type { RouteAccess } from '../../shared/navigation/types';
import { useSessionStore } from '../../shared/session/sessionStore';
import { colors } from '../../shared/theme/tokens';
import { DockedRoomLayout } from './DockedRoomLayout';
import { updateFocusedRoute, usePendingRoute } from './linking';
import { routes } from './routes';

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

function createScreenElements(access: RouteAccess) {
  return routes
    .filter((route) => (route.access ?? 'signedIn') === access)
    .map(({ name, component, options, hidesMinimizedRoom }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component as FunctionComponent}
        options={options}
        layout={({ children }) =>
          hidesMinimizedRoom ? children : <DockedRoomLayout>{children}</DockedRoomLayout>
        }
      />
    ));
}

function useRouteAccess(): RouteAccess | undefined {
  return useSessionStore(({ status, account }) => {
    if (status === 'restoring') {
      return undefined;
    }
    if (!account) {
      return 'signedOut';
    }
    return account.isProfileComplete ? 'signedIn' : 'profileSetup';
  });
}

/** One stack, whose routes follow the session: a change of session state replaces all of them. */
export function RootStackNavigator() {
  const access = useRouteAccess();
  const hasOpenSheet = useSheetStore(({ sheets }) => sheets.some((sheet) => !sheet.isClosing));
  const [hasTabs, setHasTabs] = useState(false);
  usePendingRoute(access === 'signedIn' && hasTabs);

  function handleStateChange() {
    setHasTabs(navigationRef.getRootState()?.routeNames.includes('Tabs') ?? false);
    updateFocusedRoute();
    closeUnfocusedSheets();
  }

  if (!access) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <View
        collapsable={false}
        className="flex-1"
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {createScreenElements(access)}
          <Stack.Group navigationKey={access}>{createScreenElements('always')}</Stack.Group>
        </Stack.Navigator>
      </View>
      <SheetHost />
    </NavigationContainer>
  );
}
