import '../src/locales';
import '../src/split/signedInCode';

export { RootLayout as default } from '../src/screens/root/RootLayout';
export { CrashScreen as ErrorBoundary } from '../src/screens/root/CrashScreen';
