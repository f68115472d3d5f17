import '../emulatorEnvironment.js';

import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';

import { MailDev } from 'maildev';

import { createBridge } from '../../bridge/createBridge.js';
import {
  BRIDGE_SECRET,
  getFunctionsUrl,
  getServiceUrl,
  LOOPBACK_HOST,
  PORTS,
} from '../addresses.js';
import { createLocalVerifier } from '../billing/localVerifier.js';
import { refreshSubscriptionNow } from '../billing/refreshSubscription.js';
import { startStoreServer } from '../billing/storeServer.js';
import { startMirrorServer } from '../fileStore/mirrorServer.js';
import { startFirestoreProxy } from '../firestoreProxy/startFirestoreProxy.js';
import { DATA_DIRECTORY, FILE_DIRECTORY } from '../paths.js';
import { startPushRelay } from '../push/pushRelay.js';
import { startEmulators } from './emulators.js';
import { requireFreePorts } from './ports.js';

function startInbox({ host }) {
  const options = { ip: LOOPBACK_HOST, smtp: PORTS.smtp, webIp: host, web: PORTS.inbox };
  return new MailDev({ ...options, silent: true }).start();
}

function startMailBridge() {
  const bridge = createBridge({ functionsUrl: getFunctionsUrl(), bridgeSecret: BRIDGE_SECRET });
  return once(bridge.listen(PORTS.mailBridge, LOOPBACK_HOST), 'listening');
}

function startFileMirror({ host }) {
  return startMirrorServer({ host, port: PORTS.fileMirror, directory: FILE_DIRECTORY });
}

function startPushTray({ host, publicHost }) {
  return startPushRelay({ host, port: PORTS.pushRelay, appUrl: getServiceUrl('app', publicHost) });
}

function startTestStore({ host }) {
  const verifier = createLocalVerifier({ storeUrl: getServiceUrl('testStore') });
  return startStoreServer({
    host,
    port: PORTS.testStore,
    directory: DATA_DIRECTORY,
    onSubscriptionChanged: (subscriptionId) => refreshSubscriptionNow(verifier, subscriptionId),
  });
}

// Everything that the app talks to, in development and in tests. A server that runs inside this
// process ends with it and needs no cleanup.
export const BACKEND_SERVICES = [
  {
    name: 'Firebase emulators',
    ports: [PORTS.auth, PORTS.firestoreEmulator, PORTS.functions, PORTS.emulatorHub],
    start: startEmulators,
  },
  { name: 'Firestore proxy', ports: [PORTS.firestore], start: startFirestoreProxy },
  { name: 'mail inbox', ports: [PORTS.smtp, PORTS.inbox], start: startInbox },
  { name: 'mail bridge', ports: [PORTS.mailBridge], start: startMailBridge },
  { name: 'file mirror', ports: [PORTS.fileMirror], start: startFileMirror },
  { name: 'push tray', ports: [PORTS.pushRelay], start: startPushTray },
  { name: 'test store', ports: [PORTS.testStore], start: startTestStore },
];

/** Servers listen on `host`, and put `publicHost` in the links that they create. */
export async function startBackend({
  host = LOOPBACK_HOST,
  publicHost = 'localhost',
  isPersistent = false,
} = {}) {
  await requireFreePorts(BACKEND_SERVICES);
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await Promise.all(BACKEND_SERVICES.map(({ start }) => start({ host, publicHost, isPersistent })));
}
