// On phones, react-native-screens hides the inactive screens.
export { Fragment as Scene } from 'react';

export const STACK_OPTIONS = { headerShown: false };
export const TAB_BACK_BEHAVIOR = 'history';
