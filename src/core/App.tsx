import '../../global.css';
import './i18n';
import { type ComponentType, type PropsWithChildren, useEffect, useLayoutEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Platform, setPlatform } from '../platform/platform';
import { ToastHost } from '../shared/components/toast/ToastHost';
import { DataProvider } from '../shared/session/DataProvider';
import { colors } from '../shared/theme/tokens';
import { ErrorBoundary } from './ErrorBoundary';
import { startFeatures } from './features';
import { startLinking } from './navigation/linking';
import { RootStackNavigator } from './navigation/RootStackNavigator';

interface AppProps {
  platform: Platform;
  /** The source of the safe-area insets; the device's own by default. */
  InsetsProvider?: ComponentType<PropsWithChildren>;
}

export function App({ platform, InsetsProvider = SafeAreaProvider }: AppProps) {
  setPlatform(platform);
  // A layout effect runs before DataProvider's effect, so no listener misses an event.
  useLayoutEffect(() => startFeatures(), []);
  useEffect(() => startLinking(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle="light-content" />
      <InsetsProvider>
        <KeyboardProvider>
          <DataProvider>
            <ErrorBoundary>
              <RootStackNavigator />
              <ToastHost />
            </ErrorBoundary>
          </DataProvider>
        </KeyboardProvider>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}
