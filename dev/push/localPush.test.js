import { WebSocket } from 'ws';

import { describePushContract } from '../../test/contracts/push.js';
import { createDeviceStorage } from '../../test/support/deviceStorage.js';
import { waitForPushConnection } from '../../test/support/standIns.js';
import { createLocalPush } from './localPush.js';
import { createLocalPushSender } from './localPushSender.js';
import { startPushRelay } from './pushRelay.js';

const APP_URL = 'http://localhost';

// Node 20 has no global WebSocket.
globalThis.WebSocket = WebSocket;

const storageByPush = new Map();
let relay;

beforeAll(async () => {
  relay = await startPushRelay({ port: 0, appUrl: APP_URL });
});
afterAll(() => relay.close());

function launchApp(storage, launchUrl) {
  const push = createLocalPush({ relayUrl: relay.url, storage, launchUrl });
  storageByPush.set(push, storage);
  return push;
}

describePushContract(() => ({
  sender: createLocalPushSender({ relayUrl: relay.url }),
  installApp: ({ permission }) =>
    launchApp(createDeviceStorage(), `${APP_URL}/?pushPermission=${permission}`),
  waitUntilReachable: (token) => waitForPushConnection(token, relay.url),
  async launchFromNotification(push) {
    const trayHtml = await (await fetch(relay.url)).text();
    return launchApp(storageByPush.get(push), trayHtml.match(/href="(.+?)"/)[1]);
  },
}));
