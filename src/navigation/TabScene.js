// On phones, react-native-screens detaches the inactive tabs.
export { Fragment as TabScene } from 'react';
