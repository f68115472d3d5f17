import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeBillingContract } from '../../test/contracts/billing.js';
import { createDeviceStorage } from '../../test/support/deviceStorage.js';
import { postJson } from '../postJson.js';
import { createLocalBilling } from './localBilling.js';
import { createLocalVerifier } from './localVerifier.js';
import { startStoreServer } from './storeServer.js';

let directory;
let store;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'fourmost-store-'));
  store = await startStoreServer({ port: 0, directory });
});

afterAll(async () => {
  await store.close();
  await rm(directory, { recursive: true });
});

describeBillingContract(() => ({
  verifier: createLocalVerifier({ storeUrl: store.url }),
  installApp: () => createLocalBilling({ storeUrl: store.url, storage: createDeviceStorage() }),
  setNextOutcome: (outcome) => postJson(`${store.url}/outcome`, { outcome }),
  renewSubscription: (accountId) =>
    postJson(`${store.url}/manage`, { accountId, action: 'charge' }),
}));
