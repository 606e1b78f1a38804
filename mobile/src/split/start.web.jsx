import { registerRootComponent } from 'expo';
import 'expo/src/Expo.fx'; // Lets import() fetch the signed-in part.
import { App } from '../App';
import { AlreadyRestored, restoreApp } from '../screens/shell/restoreApp';
import { useConnection } from '../stores/connection';

function RestoredApp() {
  return (
    <AlreadyRestored value>
      <App />
    </AlreadyRestored>
  );
}

async function start() {
  // Restoring opens the outbox before the first network check, and it must not try to send offline.
  useConnection.setState({ online: navigator.onLine });
  await restoreApp();
  // Preloading the fonts would hold up the code. Asked for now, they arrive while it runs.
  document.fonts.forEach((font) => font.load().catch(() => {}));
  registerRootComponent(RestoredApp);
}

start();
