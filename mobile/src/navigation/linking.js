// Turns an address into a route that this person may open, and a route into its address.
import { onceEach } from '@concierge/rules/onceEach';
import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { landingFor } from '../screens/shell/staffHome/staffTools';
import { signedInCode } from '../split/signedInCode';
import { currentPerson } from '../stores/session';
import { launchLink } from './launchLink';
import { PRINTED_ROUTES, SIGNED_OUT_ROUTES } from './openRoutes';
import { actions, findRoutesWith, TABS } from './router';

export const NOT_FOUND = 'notFound';

// Printed links start with it on every platform. The web build's own addresses do too.
const PRINTED_BASE = /^\/?app(?=$|[/?#])/;
const WEB_BASE = process.env.EXPO_BASE_URL ?? '';

const configFor = (patterns) => ({
  screens: Object.fromEntries(patterns.map((pattern) => [pattern, pattern.slice(1)])),
});

// The library compiles a config's patterns once, for as long as it is handed the same one.
const configOf = onceEach((table) => configFor(Object.keys(table)));

/** The route at `path` in any of these tables. One that cannot be decoded is in none. */
function match(path, ...tables) {
  try {
    const [route] = tables.flatMap(
      (table) => getStateFromPath(path, configOf(table))?.routes ?? [],
    );
    return route && { name: route.name, params: route.params };
  } catch {
    return undefined;
  }
}

function startPathFor(person) {
  if (!person) return '/sign-in';
  return person.role === 'guest' ? '/home' : landingFor(person);
}

/** Undefined for "/", and for an address that is someone else's. */
function ownRouteAt(path, person) {
  if (!person) return match(path, PRINTED_ROUTES, SIGNED_OUT_ROUTES);

  const { TAB_ROUTES, GUEST_ROUTES, STAFF_ROUTES } = signedInCode();
  const guests = [TAB_ROUTES, GUEST_ROUTES];
  const staff = [STAFF_ROUTES];
  const [own, others] = person.role === 'guest' ? [guests, staff] : [staff, guests];
  const route = match(path, PRINTED_ROUTES, ...own);
  if (route) return route.name in TAB_ROUTES ? { name: TABS, state: { routes: [route] } } : route;
  if (!match(path, ...others, SIGNED_OUT_ROUTES, { '/': null }))
    return { name: NOT_FOUND, params: { path } };
}

function routeAt(address) {
  const person = currentPerson();
  const [path, fragment] = address.replace(PRINTED_BASE, '').replace(/^\/*/, '/').split('#');
  const route = ownRouteAt(path, person) ?? ownRouteAt(startPathFor(person), person);
  return fragment ? { ...route, params: { ...route.params, '#': fragment } } : route;
}

function addressOf(state) {
  const { name, params } = findFocusedRoute(state);
  if (name === NOT_FOUND) return WEB_BASE + params.path;
  // The tabs have no state of their own until they are drawn.
  const pattern = name === TABS ? params?.screen : name;
  if (!pattern?.startsWith('/')) return `${WEB_BASE}/`;
  const route = { name: pattern, params: name === TABS ? params.params : params };
  return WEB_BASE + getPathFromState({ routes: [route] }, configFor([pattern]));
}

findRoutesWith(routeAt);

export const linking = {
  // The system hands the app only links to the resort's own server, whatever its name.
  prefixes: ['concierge://', 'https://*', 'http://*'],
  getInitialURL: launchLink,
  getStateFromPath: (address) => ({ routes: [routeAt(address)] }),
  getPathFromState: addressOf,
  getActionFromState: ({ routes }) => actions.navigate(routes[0]),
};
