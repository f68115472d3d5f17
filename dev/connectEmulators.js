import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getServiceUrl, PORTS } from './addresses.js';

export function connectEmulators({ auth, db, functions }, host) {
  connectAuthEmulator(auth, getServiceUrl('auth', host), { disableWarnings: true });
  connectFirestoreEmulator(db, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
