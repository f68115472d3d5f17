import { ROUTES } from './routes';

// The root stack holds the tabs, whose first tab is a stack: Home and the screens opened from it.
export const TABS_ROUTE = 'Tabs';
export const HOME_TAB_ROUTE = 'HomeTab';
// No navigator has a route named 'Home', so navigate('Home') reaches getNestedTarget and pops
// back to this one instead of pushing a copy.
export const HOME_ROOT_ROUTE = 'HomeRoot';

export const HOME = ROUTES.find((route) => route.name === 'Home');

export function listRoutes(...placements) {
  return ROUTES.filter((route) => route !== HOME && placements.includes(route.placement));
}

export const TABS = [HOME, ...listRoutes('tab')];

export function getPlacement(routeName) {
  return ROUTES.find(
    (route) => route.name === routeName || route.nested?.screens[routeName] !== undefined
  )?.placement;
}

/** Returns the params of TABS_ROUTE that lead to the screen `name`, or null outside the tabs. */
export function getNestedTarget(name, params) {
  const placement = getPlacement(name);
  if (name === HOME.name) {
    return { screen: HOME_TAB_ROUTE, params: { screen: HOME_ROOT_ROUTE, params, pop: true } };
  }
  if (placement === 'home') {
    return { screen: HOME_TAB_ROUTE, params: { screen: name, params, pop: true, initial: false } };
  }
  return placement === 'tab' ? { screen: name, params, merge: true } : null;
}

/** Identifies a screen by its path params, so that each project or task is its own history entry. */
export function getScreenId(route, params) {
  const paramNames = route.path.match(/:\w+/g);
  return paramNames?.map((paramName) => params?.[paramName.slice(1)]).join('/');
}
