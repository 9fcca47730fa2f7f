import './preview.css';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../src/core/App';
import { openRoute } from '../src/shared/navigation/openRoute';
import { createBrowserPlatform } from './adapters/createBrowserPlatform';
import { PhoneInsetsProvider } from './PhoneInsetsProvider';

const serverUrl = import.meta.env.VITE_SERVER_URL ?? 'http://127.0.0.1:8080';

// react-native-web lacks this method, which a sheet's input calls when it loses the focus.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

/** Opens `#/topics/<id>` as a phone opens `floodlight://topics/<id>`. */
function openRouteInHash() {
  if (location.hash.startsWith('#/')) {
    openRoute(location.hash.slice(1));
    history.replaceState(null, '', location.pathname);
  }
}

window.addEventListener('hashchange', openRouteInHash);
openRouteInHash();

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with the id "root".');
}
createRoot(container).render(
  <App platform={createBrowserPlatform(serverUrl)} InsetsProvider={PhoneInsetsProvider} />,
);
