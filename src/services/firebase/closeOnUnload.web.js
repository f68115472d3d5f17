import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Without a goodbye from the page, the server keeps running its listeners for minutes. */
export function closeOnUnload(db) {
  window.addEventListener('pagehide', () => disableNetwork(db));
  window.addEventListener('pageshow', () => enableNetwork(db));
}
