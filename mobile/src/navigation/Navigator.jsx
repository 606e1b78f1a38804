import { NavigationContainer } from '@react-navigation/native';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { StartScreen } from '../screens/shell/StartScreen';
import { signedInCode } from '../split/signedInCode';
import { usePerson } from '../stores/session';
import { linking, NOT_FOUND } from './linking';
import { PRINTED_ROUTES, SIGNED_OUT_ROUTES } from './openRoutes';
import { navigationRef, TABS } from './router';
import { Stack } from './Stack';
import { useStackOptions } from './useStackOptions';

const screensOf = (routes, options) =>
  Object.entries(routes).map(([name, screen]) => (
    <Stack.Screen key={name} name={name} getComponent={screen} options={options} />
  ));

/**
 * One stack, which holds only the screens of whoever is signed in. When that changes, their screens
 * and history are dropped, so nothing is left for the next person.
 */
export function Navigator() {
  const person = usePerson();
  const signedIn = person && signedInCode();
  const stackOptions = useStackOptions();
  const fading = stackOptions('fade');

  return (
    <NavigationContainer ref={navigationRef} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={stackOptions('default')}>
        {screensOf({ start: () => StartScreen, ...PRINTED_ROUTES }, fading)}
        {signedIn ? (
          <Stack.Group navigationKey={person.id} screenLayout={signedIn.screenLayout}>
            {person.role === 'guest' && screensOf({ [TABS]: () => signedIn.GuestTabs }, fading)}
            {person.role === 'guest' && screensOf(signedIn.GUEST_ROUTES)}
            {person.role === 'staff' && screensOf(signedIn.STAFF_ROUTES)}
            {screensOf({ [NOT_FOUND]: () => NotFoundScreen })}
          </Stack.Group>
        ) : (
          screensOf(SIGNED_OUT_ROUTES)
        )}
      </Stack.Navigator>
      {signedIn && <signedIn.Overlay key={person.id} />}
    </NavigationContainer>
  );
}
