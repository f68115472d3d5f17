// The `demo-` prefix keeps the Firebase tools from contacting any hosted project.
export const PROJECT_ID = 'demo-fourmost';

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  // Behind the proxy on the port above.
  firestoreEmulator: 8180,
  functions: 5001,
  emulatorHub: 4400,
  smtp: 1025,
  inbox: 1080,
  mailBridge: 2525,
  fileMirror: 9310,
  pushRelay: 9311,
  testStore: 9312,
};

export const BRIDGE_SECRET = 'development-bridge-secret';

/** `serviceName` is a key of PORTS. */
export function getServiceUrl(serviceName, host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS[serviceName]}`;
}

export function getFunctionsUrl(host = LOOPBACK_HOST) {
  return `${getServiceUrl('functions', host)}/${PROJECT_ID}/us-central1`;
}
