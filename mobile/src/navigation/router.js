// Navigation by path. Screens import this, so it cannot import the tables that name them.
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** The stack's one route that holds the guest's tabs. Any other is named by its path's pattern. */
export const TABS = 'tabs';

export const navigationRef = createNavigationContainerRef();

let routeAt;

export function findRoutesWith(finder) {
  routeAt = finder;
}

const pathOf = ({ name, params }) => name.replace(/:(\w+)/g, (_, key) => params[key]);

export function currentPath() {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return route ? pathOf(route) : undefined;
}

/** There is only one set of tabs, so going to a tab goes back to it. */
const unlessTab = (toScreen, toTabs) => (route) => {
  if (route.name !== TABS) return toScreen(route.name, route.params);
  const [{ name, params }] = route.state.routes;
  return toTabs(TABS, { screen: name, params });
};

const backOrForwardTo = (name, params) => CommonActions.navigate(name, params, { pop: true });

// Another record gets a screen of its own, so that nothing typed for one is kept for the next.
const stayOrPush = (name, params) =>
  pathOf({ name, params }) === currentPath()
    ? CommonActions.navigate(name, params)
    : StackActions.push(name, params);

export const actions = {
  push: unlessTab(StackActions.push, backOrForwardTo),
  navigate: unlessTab(stayOrPush, backOrForwardTo),
  replace: unlessTab(StackActions.replace, StackActions.popTo),
  dismissTo: unlessTab(StackActions.popTo, StackActions.popTo),
};

const byPath = (action) => (path, params) => {
  const route = routeAt(path);
  navigationRef.dispatch(action({ ...route, params: { ...route.params, ...params } }));
};

/** Each of the first four takes a path, and optionally an object to add to its query. */
export const router = {
  push: byPath(actions.push),
  /** As `push`, unless that path is already showing. */
  navigate: byPath(actions.navigate),
  replace: byPath(actions.replace),
  /** Goes back to the path, or replaces this screen if it is not behind it. */
  dismissTo: byPath(actions.dismissTo),
  back: () => navigationRef.goBack(),
  canGoBack: () => navigationRef.canGoBack(),
  setParams: (params) => navigationRef.setParams(params),
};

/** This screen's `:parts` and query. */
export const useParams = () => useRoute().params ?? {};

const watchState = (listener) => navigationRef.addListener('state', listener);

export const usePathname = () => useSyncExternalStore(watchState, currentPath);

export function Redirect({ href }) {
  // The container's own dispatch is not ready while the first screen mounts.
  const { dispatch } = useNavigation();
  useFocusEffect(useCallback(() => dispatch(actions.replace(routeAt(href))), [dispatch, href]));
  return null;
}
