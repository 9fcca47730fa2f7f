// Polyfills crypto.getRandomValues for uuid, so it precedes every other import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/core/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();

AppRegistry.registerComponent(name, () => () => <App platform={platform} />);
