import { createDeviceIdLoader } from '../deviceId.js';
import { postJson } from '../postJson.js';

export const PUSH_TOKEN_KEY = 'dev.pushToken';

const RECONNECT_DELAY_MS = 3000;

function subscribeToSocket(getUrl, onMessage) {
  let socket;
  let reconnectTimer;
  let isSubscribed = true;

  async function connect() {
    const url = await getUrl();
    if (!url || !isSubscribed) return;
    socket = new WebSocket(url);
    socket.onmessage = ({ data }) => isSubscribed && onMessage(JSON.parse(data));
    // Every error is followed by a close event, which reconnects.
    socket.onerror = () => {};
    socket.onclose = () => {
      if (isSubscribed) reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}

/**
 * The Push stand-in, for the dev app entry. `launchUrl` is the result of Linking.getInitialURL():
 * `?pushPermission=denied` in it denies permission, and `?push=<id>` is a tap in the relay's tray.
 */
export function createLocalPush({ relayUrl, storage, launchUrl }) {
  const loadToken = createDeviceIdLoader(storage, PUSH_TOKEN_KEY);

  async function getLaunchParameter(name) {
    const url = await launchUrl;
    return url ? new URL(url).searchParams.get(name) : null;
  }

  async function requestPermission() {
    return (await getLaunchParameter('pushPermission')) === 'denied' ? 'denied' : 'granted';
  }

  async function getToken() {
    return (await requestPermission()) === 'granted' ? loadToken() : null;
  }

  async function getSocketUrl() {
    const token = await getToken();
    return token && `${relayUrl.replace(/^http/, 'ws')}/${token}`;
  }

  async function deliverLaunchMessage(handler) {
    const id = await getLaunchParameter('push');
    const message = id && (await postJson(`${relayUrl}/open`, { id, token: await loadToken() }));
    if (message) handler({ ...message, wasTapped: true });
  }

  function onReceive(handler) {
    deliverLaunchMessage(handler);
    return subscribeToSocket(getSocketUrl, (message) => handler({ ...message, wasTapped: false }));
  }

  return { requestPermission, getToken, onReceive };
}
