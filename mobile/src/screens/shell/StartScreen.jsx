import { Redirect } from 'expo-router';
import { usePerson } from '../../stores/session';
import { landingFor } from './staffHome/staffTools';

export function startPathFor(person) {
  if (!person) return '/sign-in';
  return person.role === 'guest' ? '/home' : landingFor(person);
}

/** Where the app opens, and where a closed guard leaves it. */
export function StartScreen() {
  return <Redirect href={startPathFor(usePerson())} />;
}
