import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/addresses.js';

// The SDK logs each denial, and these tests expect hundreds.
setLogLevel('silent');
afterAll(() => Promise.all(getApps().map(deleteApp)));

/** A client SDK database whose requests carry `claims`, or no token when `claims` is null. */
export function openDatabaseAs(claims) {
  const database = getFirestore(
    initializeApp({ projectId: PROJECT_ID }, `app-${getApps().length}`)
  );
  connectFirestoreEmulator(database, LOOPBACK_HOST, PORTS.firestore, {
    mockUserToken: claims ?? undefined,
  });
  return database;
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
