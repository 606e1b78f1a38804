// Takes the place of Expo Router's entry in the web build; see webTrims.js.
import { registerRootComponent } from 'expo';
import 'expo/src/Expo.fx'; // Lets import() fetch the signed-in part.
import { ExpoRoot } from 'expo-router';
import { AlreadyRestored, restoreApp } from '../screens/shell/restoreApp';
import { startPathFor } from '../screens/shell/StartScreen';
import { useConnection } from '../stores/connection';
import { currentPerson } from '../stores/session';
import './signedInCode';
import { routes } from './webRoutes';

const BASE = process.env.EXPO_BASE_URL;

function App() {
  return (
    <AlreadyRestored value>
      <ExpoRoot context={routes} />
    </AlreadyRestored>
  );
}

async function start() {
  // Restoring opens the outbox before the first network check, and it must not try to send offline.
  useConnection.setState({ online: navigator.onLine });
  await restoreApp();
  // Preloading the fonts would hold up the code. Asked for now, they arrive while it runs.
  document.fonts.forEach((font) => font.load().catch(() => {}));
  // Started at the right address, the router draws the first screen with no redirect before it.
  if ([BASE, `${BASE}/`].includes(location.pathname)) {
    history.replaceState(null, '', BASE + startPathFor(currentPerson()));
  }
  registerRootComponent(App);
}

start();
