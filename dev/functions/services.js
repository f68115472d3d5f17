import {
  BRIDGE_SECRET,
  getFunctionsUrl,
  getServiceUrl,
  LOOPBACK_HOST,
  PORTS,
} from '../addresses.js';
import { createLocalVerifier } from '../billing/localVerifier.js';
import { createDiskFileStore } from '../fileStore/diskFileStore.js';
import { createLocalPushSender } from '../push/localPushSender.js';
import { createInboxNetwork } from '../webhooks/inboxNetwork.js';

/** The server's development settings and stand-ins. Uploads are kept in `fileDirectory`. */
export function createDevServices(fileDirectory) {
  const publicHost = process.env.DEV_PUBLIC_HOST ?? 'localhost';
  const config = {
    appUrl: getServiceUrl('app', publicHost),
    functionsUrl: getFunctionsUrl(publicHost),
    smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}?ignoreTLS=true`,
    mailFrom: 'Fourmost <hello@fourmost.test>',
    inboundDomain: 'in.fourmost.test',
    operatorEmail: 'operator@fourmost.test',
    serverKey: 'development-server-key',
    bridgeSecret: BRIDGE_SECRET,
  };
  return {
    config,
    billing: createLocalVerifier({ storeUrl: getServiceUrl('testStore') }),
    push: createLocalPushSender({ relayUrl: getServiceUrl('pushRelay') }),
    fileStore: createDiskFileStore({
      directory: fileDirectory,
      mirrorUrl: getServiceUrl('fileMirror', publicHost),
    }),
    webhookNetwork: createInboxNetwork(config),
  };
}
