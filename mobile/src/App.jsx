import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { useResortRefresh } from './api/resort';
import { ConfirmDialog } from './components/ConfirmDialog';
import { Toast } from './components/Toast';
import { Navigator } from './navigation/Navigator';
import { CrashBoundary } from './screens/shell/CrashScreen';
import { PlatformRoot } from './screens/shell/PlatformRoot';
import { useRestored } from './screens/shell/restoreApp';
import { useDeviceWatch } from './screens/shell/useDeviceWatch';
import { prefetchSignedInCode } from './split/signedInCode';

// A browser reports none at first, and the provider would draw nothing until it has measured.
const NO_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

SplashScreen.preventAutoHideAsync();

function Screens() {
  useResortRefresh();
  useEffect(() => {
    SplashScreen.hideAsync();
    prefetchSignedInCode();
  }, []);
  return <Navigator />;
}

function Root() {
  const restored = useRestored();
  useDeviceWatch();

  return (
    <QueryClientProvider client={queryClient}>
      <PlatformRoot>{restored && <Screens />}</PlatformRoot>
      <ConfirmDialog />
      <Toast />
    </QueryClientProvider>
  );
}

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_METRICS}>
      <CrashBoundary>
        <Root />
      </CrashBoundary>
    </SafeAreaProvider>
  );
}
