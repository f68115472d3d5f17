// React Navigation mirrors a navigator's history length in the browser: an increase pushes an
// entry, and a decrease goes back. A sidebar link that pops screens would remove their entries,
// so this router gives the root stack a `history` whose length increases with each link.

export const RECORD_LINK_ACTION = { type: 'RECORD_LINK' };

/** Sets the length of `state.history` to `historyOffset` plus the route count. */
function updateHistory(state) {
  if (!state?.historyOffset) return state;
  const length = state.historyOffset + state.routes.length;
  return state.history?.length === length ? state : { ...state, history: Array(length).fill(null) };
}

// The length increases by at least 2, even if the link pops all routes but one. The browser's
// Back then restores the previous entry's state; after an increase of 1 it only pops a screen.
function increaseHistoryOffset(state) {
  return { ...state, historyOffset: (state.historyOffset ?? 0) + state.routes.length + 1 };
}

/** The root stack's router override. */
export function extendRootRouter(router) {
  return {
    getStateForAction: (state, action, options) =>
      updateHistory(
        action.type === RECORD_LINK_ACTION.type
          ? increaseHistoryOffset(state)
          : router.getStateForAction(state, action, options)
      ),
    getStateForRouteFocus: (state, key) => updateHistory(router.getStateForRouteFocus(state, key)),
    getStateForRouteNamesChange: (state, options) =>
      updateHistory(router.getStateForRouteNamesChange(state, options)),
  };
}
