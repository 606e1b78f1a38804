import { registerRootComponent } from 'expo';
import 'expo/src/Expo.fx'; // Lets import() fetch the signed-in part.
import { App } from '../App';
import { restoreApp } from '../screens/shell/restoreApp';
import { useConnection } from '../stores/connection';

// Restoring opens the outbox before the first network check, and it must not try to send offline.
useConnection.setState({ online: navigator.onLine });
// Preloading the fonts would hold up the code and the strings. Now they arrive as a screen is drawn.
restoreApp().then(() => document.fonts.forEach((font) => font.load().catch(() => {})));
registerRootComponent(App);
