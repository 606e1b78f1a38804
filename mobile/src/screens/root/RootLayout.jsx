import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { queryClient } from '../../api/queryClient';
import { useResortRefresh } from '../../api/resort';
import { restoreDevice, watchDevice } from '../../api/start';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Toast } from '../../components/Toast';
import { usePerson } from '../../stores/session';
import { PlatformRoot } from './PlatformRoot';
import { stackOptions } from './stackOptions';

SplashScreen.preventAutoHideAsync();

/** A guard that closes drops its screens and their history, so nothing is left for the next person. */
function GuardedRoutes() {
  const role = usePerson()?.role;
  useResortRefresh();
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  return (
    <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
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
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    restoreDevice().then(() => setRestored(true));
    return watchDevice();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <PlatformRoot>{restored && <GuardedRoutes />}</PlatformRoot>
      <ConfirmDialog />
      <Toast />
    </QueryClientProvider>
  );
}
