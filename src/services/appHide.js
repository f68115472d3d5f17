import { AppState } from 'react-native';

/** Calls `listener` when the app leaves the foreground. Returns the unsubscriber. */
export function subscribeToAppHide(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}
