import { Stack } from 'expo-router';
import { stackOptions } from './stackOptions';

export function AuthLayout() {
  return <Stack screenOptions={stackOptions} />;
}
