import { createChatOperations } from '../chat/operations.js';
import { createWebhookOperations } from '../chat/webhooks/operations.js';
import { deliverDueEvents, enqueueTaskEvent } from '../chat/webhooks/queue.js';
import { removeExpiredLinkCodes } from './cleanup.js';
import { createEndpoint } from './endpoint.js';
import { createCredentialOperations } from './operations.js';
import { ROUTES } from './routes.js';

export function createIntegrationsFeature(services) {
  return {
    operations: {
      ...createCredentialOperations(services),
      ...createChatOperations(services),
      ...createWebhookOperations(services),
    },
    functions: { connect: createEndpoint(ROUTES, services) },
    jobs: {
      deliverWebhookEvents: (now) => deliverDueEvents(services, now),
      removeExpiredLinkCodes,
    },
    onTaskWritten: enqueueTaskEvent,
  };
}
