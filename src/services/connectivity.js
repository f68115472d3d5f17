import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The reachability check polls a third party. A request to our own server answers the question.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange` when the network changes or the app resumes. Returns the unsubscriber. */
export function watchConnectivity(onChange) {
  let lastNetwork;
  const stopNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}/${isConnected}`;
    if (lastNetwork && network !== lastNetwork) onChange();
    lastNetwork = network;
  });

  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) onChange();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });

  return () => {
    stopNetInfo();
    subscription.remove();
  };
}
