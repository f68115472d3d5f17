export const STACK_OPTIONS = { headerShown: false };
export const TAB_BACK_BEHAVIOR = 'history';

/** On phones, react-native-screens hides the inactive screens, and a back swipe reveals them. */
export function Scene({ children }) {
  return children;
}
