import { Stack } from 'expo-router';
import { useStackOptions } from './useStackOptions';

export function AuthLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
