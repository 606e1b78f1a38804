import { Redirect } from 'expo-router';
import { usePerson } from '../../stores/session';
import { landingFor } from '../staffHome/staffTools';

/** Where the app opens, and where a closed guard leaves it. */
export function StartScreen() {
  const person = usePerson();
  if (!person) return <Redirect href="/sign-in" />;
  return <Redirect href={person.role === 'guest' ? '/home' : landingFor(person)} />;
}
