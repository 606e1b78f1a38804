import '../src/locales';
import '../src/split/signedInCode';

export { RootLayout as default } from '../src/screens/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '../src/screens/shell/CrashScreen';
