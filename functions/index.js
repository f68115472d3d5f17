import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { httpsNetwork } from './chat/webhooks/httpsNetwork.js';
import { createFunctions } from './createFunctions.js';

const SETTINGS = {
  appUrl: defineString('APP_URL'),
  functionsUrl: defineString('FUNCTIONS_URL'),
  mailFrom: defineString('MAIL_FROM'),
  inboundDomain: defineString('INBOUND_DOMAIN'),
  operatorEmail: defineString('OPERATOR_EMAIL'),
};

const SECRETS = {
  smtpUrl: defineSecret('SMTP_URL'),
  serverKey: defineSecret('SERVER_KEY'),
  bridgeSecret: defineSecret('BRIDGE_SECRET'),
};

setGlobalOptions({ secrets: Object.values(SECRETS) });

// Getters, because a parameter has no value while the Firebase CLI loads this module to deploy it.
const config = {};
for (const [name, parameter] of Object.entries({ ...SETTINGS, ...SECRETS })) {
  Object.defineProperty(config, name, { get: () => parameter.value() });
}

// A release adds its `billing`, `push` and `fileStore` here: see docs/deploying.md.
const services = { config, webhookNetwork: httpsNetwork };

export const {
  api,
  connect,
  sweep,
  onTaskWritten,
  onUserUpdated,
  onTeamUpdated,
  notifyOnComment,
  retractOnMemberRemoval,
} = createFunctions(services);
