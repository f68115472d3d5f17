import { HOME, HOME_ROOT_ROUTE, HOME_TAB_ROUTE, listRoutes, TABS_ROUTE } from './routeTree';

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
