import { CommonActions } from '@react-navigation/native';

import { HOME_TAB_ROUTE } from './routeTree';

// A sidebar link can change the tab and Home's stack at once, which is one entry in the browser's
// history. By default GO_BACK reverts one of the two changes. This module reverts both.

/** Adds `link` to the new history entry if `payload` opens a screen of Home from another tab. */
function recordLink(state, nextState, { name, params }) {
  const previousRoute = state.routes[nextState.index];
  // A press in the tab bar passes the route's existing params, and leaves its stack unchanged.
  const isLink = name === HOME_TAB_ROUTE && params?.screen && params !== previousRoute.params;
  if (!isLink || nextState.index === state.index) return nextState;

  const link = { screen: params.screen, projectId: params.params?.projectId, previousRoute };
  const homeEntry = nextState.history.at(-1);
  const history = [...nextState.history.slice(0, -1), { ...homeEntry, link }];
  // On phones the router removes Home's earlier entry, at which Back must still end.
  const isDeduplicated = history.length <= state.history.length;
  return { ...nextState, history: isDeduplicated ? [homeEntry, ...history] : history };
}

function revertLink(state, nextState) {
  const previousRoute = state.history.at(-1).link?.previousRoute;
  if (!previousRoute) return nextState;
  const routes = nextState.routes.map((route) =>
    route.key === previousRoute.key ? previousRoute : route
  );
  return { ...nextState, routes };
}

/** The tab navigator's router override. */
export function extendTabRouter(router) {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (!nextState) return null;
      if (action.type === 'NAVIGATE') return recordLink(state, nextState, action.payload);
      return action.type === 'GO_BACK' ? revertLink(state, nextState) : nextState;
    },
  };
}

/** The `screenListeners` of Home's stack, which receives GO_BACK before the tabs do. */
export function createLinkListeners({ route, navigation }) {
  return {
    beforeRemove(event) {
      const { type, target } = event.data.action;
      const tabNavigation = navigation.getParent();
      const { key, history } = tabNavigation.getState();
      const { link } = history.at(-1);
      const isLinkTarget =
        link?.screen === route.name && link.projectId === route.params?.projectId;
      if (type !== 'GO_BACK' || target === key || !isLinkTarget) return;
      event.preventDefault();
      tabNavigation.dispatch({ ...CommonActions.goBack(), target: key });
    },
  };
}
