import { getStateFromPath } from '@react-navigation/native';

import {
  getPlacement,
  HOME,
  HOME_ROOT_ROUTE,
  HOME_TAB_ROUTE,
  listRoutes,
  TABS_ROUTE,
} from './routeTree';

function getPaths(...placements) {
  return Object.fromEntries(
    listRoutes(...placements).map(({ name, path, nested }) => [name, { path, ...nested }])
  );
}

export const LINKING_CONFIG = {
  initialRouteName: TABS_ROUTE,
  screens: {
    [TABS_ROUTE]: {
      screens: {
        [HOME_TAB_ROUTE]: {
          initialRouteName: HOME_ROOT_ROUTE,
          screens: { [HOME_ROOT_ROUTE]: HOME.path, ...getPaths('home') },
        },
        ...getPaths('tab'),
      },
    },
    ...getPaths('stack', 'signedOut', 'public'),
    NotFound: '*',
  },
};

/**
 * Leaves out the tabs beneath a public screen. They are not registered while signed out, and
 * React Navigation ignores the browser's Back to a state with an unregistered route.
 */
export function getSignedOutStateFromPath(path, config) {
  const state = getStateFromPath(path, config);
  const focusedRoute = state?.routes.at(-1);
  return focusedRoute && getPlacement(focusedRoute.name) === 'public'
    ? { routes: [focusedRoute] }
    : state;
}
