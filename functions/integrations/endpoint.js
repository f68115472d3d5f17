import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { Refusal } from '../../domain/errors.js';

const ENDPOINT_OPTIONS = { memory: '2GiB', timeoutSeconds: 120, concurrency: 20, maxInstances: 10 };

const STATUS_BY_CODE = {
  unauthenticated: 401,
  'permission-denied': 403,
  'not-found': 404,
  'out-of-range': 413,
  'resource-exhausted': 429,
};

// Sentences, because a voice assistant speaks the response body whatever its status.
const MESSAGES_BY_REASON = {
  invalid_credentials:
    'Fourmost does not recognise these credentials. Check Integrations in Settings.',
  not_found: 'There is nothing at this address. Check Integrations in the Fourmost settings.',
  request_too_large: 'That is too long for Fourmost.',
  too_many_requests: 'That was too many requests. Try again later.',
  missing_text: 'I did not hear a task to add.',
};
const DEFAULT_MESSAGE = 'Fourmost could not do that. Try again, or open the app.';

export function getEndpointUrl(config, path) {
  return `${config.functionsUrl}/connect/${path}`;
}

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

function sendText(response, status, text) {
  response.status(status).type('text/plain').send(text);
}

function sendRefusal(response, { code, reason, details }) {
  if (details.retryAfterMs) response.set('Retry-After', Math.ceil(details.retryAfterMs / 1000));
  response.set('X-Refusal-Reason', reason);
  sendText(response, STATUS_BY_CODE[code] ?? 400, MESSAGES_BY_REASON[reason] ?? DEFAULT_MESSAGE);
}

async function dispatchRequest(routes, request, response, services) {
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  const route = routes.find((each) => each.method === method && each.path.test(request.path));
  if (!route) throw new Refusal('not-found', 'not_found');
  if (request.rawBody?.length > route.limits.maxBodyBytes) {
    throw new Refusal('out-of-range', 'request_too_large');
  }
  const handleRequest = await route.loadHandler();
  const params = route.path.exec(request.path).groups;
  await handleRequest(request, response, { ...services, params, now: Date.now() });
}

/** One HTTP function for all of `routes`, so that they share warm instances. */
export function createEndpoint(routes, services) {
  return onRequest(ENDPOINT_OPTIONS, async (request, response) => {
    response.set({ 'Cache-Control': 'private, no-cache', 'X-Content-Type-Options': 'nosniff' });
    try {
      await dispatchRequest(routes, request, response, services);
    } catch (error) {
      if (error instanceof Refusal) {
        sendRefusal(response, error);
      } else {
        logger.error('Integration request failed', error);
        sendText(response, 500, DEFAULT_MESSAGE);
      }
    }
  });
}
