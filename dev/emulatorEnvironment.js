// Import this module before firebase-admin, which reads these variables.
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses.js';

process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestoreEmulator}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
// Google's libraries otherwise look for credentials on a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
