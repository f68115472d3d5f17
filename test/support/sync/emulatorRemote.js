import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/addresses.js';
import { createServiceError } from '../../../src/services/firebase/errors.js';
import { fetchPage, listen } from '../../../src/services/firebase/queries.js';
import { sendChanges } from '../../../src/services/firebase/sendChanges.js';
import { callOperation } from '../operations.js';

const LATE_DELIVERY_MS = 3000;

const createOutageError = () =>
  createServiceError({ code: 'unavailable', message: 'Network is down' });

// The SDK logs each denial and each lost race.
setLogLevel('silent');

async function callOverHttp(user, operation, input) {
  const reply = await callOperation(user, operation, input);
  if (reply.code) throw createServiceError(reply);
  return reply.result;
}

/** The app's listeners and both of its write routes, on the emulators as `user`. */
export function openEmulatorClient(user, { callServer = callOverHttp } = {}) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const db = getFirestore(app);
  connectFirestoreEmulator(db, LOOPBACK_HOST, PORTS.firestore, { mockUserToken: { sub: user.id } });
  const callAsUser = (operation, input) => callServer(user, operation, input);

  return {
    openAccount: () => callAsUser('account.open', {}),
    listen: (query, handlers) => listen(db, query, handlers),
    fetchPage: (query, pageToken) => fetchPage(db, query, pageToken),
    sendChanges: (changes, context) =>
      sendChanges({ db, callOperation: callAsUser }, changes, context),
    close: () => deleteApp(app),
  };
}

/** The engine's `remote` over `client`, with the same `network` faults as the in-memory one. */
export function createEmulatorRemote({ client, scheduler, tabProcess, network }) {
  const waitInTab = (delay) => new Promise((resolve) => tabProcess.schedule(resolve, delay));

  async function sendRequest(handleRequest, fault) {
    if (!network.isOnline) throw createOutageError();
    if (fault === 'lateRequest') {
      scheduler.schedule(() => handleRequest().catch(() => {}), LATE_DELIVERY_MS);
      throw createOutageError();
    }
    const replyDelay = fault === 'lateReply' ? LATE_DELIVERY_MS : 0;
    const reply = await handleRequest().finally(() => waitInTab(replyDelay));
    if (fault === 'lostReply' || !network.isOnline) throw createOutageError();
    return reply;
  }

  function listenOverNetwork(query, { onChange, onError }) {
    let isStopped = false;
    const deliver = (callback) => tabProcess.schedule(() => isStopped || callback(), 0);
    const stopListener = client.listen(query, {
      onChange: (change) =>
        deliver(() => (network.isOnline ? onChange(change) : onError(createOutageError()))),
      onError: (error) => deliver(() => onError(error)),
    });
    tabProcess.addCleanup(stopListener);
    return () => {
      isStopped = true;
      stopListener();
    };
  }

  return {
    listen: listenOverNetwork,
    openAccount: () => sendRequest(client.openAccount),
    fetchPage: (query, pageToken) => sendRequest(() => client.fetchPage(query, pageToken)),

    sendChanges(changes, context) {
      const fault = network.nextFault;
      network.nextFault = null;
      return sendRequest(() => client.sendChanges(changes, context), fault);
    },
  };
}
