import { Stack } from 'expo-router';
import { usePerson } from '../../stores/session';
import { Notifications } from '../messaging/Notifications';
import { stackOptions } from './stackOptions';
import { useScreenPreload } from './useScreenPreload';

/** Screens below may count on a person: they are gone in the render that signs one out. */
export function SignedInLayout() {
  const person = usePerson();
  useScreenPreload(person?.role);
  if (!person) return null;

  return (
    <>
      <Stack screenOptions={stackOptions} />
      <Notifications />
    </>
  );
}
