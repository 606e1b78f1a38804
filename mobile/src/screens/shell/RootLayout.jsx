import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { useResortRefresh } from '../../api/resort';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Toast } from '../../components/Toast';
import { prefetchSignedInCode } from '../../split/signedInCode';
import { usePerson } from '../../stores/session';
import { PlatformRoot } from './PlatformRoot';
import { useRestored } from './restoreApp';
import { useDeviceWatch } from './useDeviceWatch';
import { useStackOptions } from './useStackOptions';

SplashScreen.preventAutoHideAsync();

/** A guard that closes drops its screens and their history, so nothing is left for the next person. */
function GuardedRoutes() {
  const role = usePerson()?.role;
  useResortRefresh();
  useEffect(() => {
    SplashScreen.hideAsync();
    prefetchSignedInCode();
  }, []);

  return (
    <Stack screenOptions={useStackOptions('fade')}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!role}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'guest'}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'staff'}>
        <Stack.Screen name="staff" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const restored = useRestored();
  useDeviceWatch();

  return (
    <QueryClientProvider client={queryClient}>
      <PlatformRoot>{restored && <GuardedRoutes />}</PlatformRoot>
      <ConfirmDialog />
      <Toast />
    </QueryClientProvider>
  );
}
