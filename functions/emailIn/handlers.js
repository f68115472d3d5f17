import { Refusal } from '../../domain/errors.js';
import { ENDPOINT_LIMITS } from '../../domain/integrations/limits.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { isSameSecret } from '../core/secrets.js';
import { getBearerToken } from '../integrations/endpoint.js';
import { findBySecret } from '../integrations/records.js';
import { parseMessage } from './parseMessage.js';
import { storeMessage } from './storeMessage.js';

/** Authenticates the bridge, and returns the user whose address is the envelope recipient. */
async function requireRecipient(request, { bridgeSecret, inboundDomain }) {
  if (!bridgeSecret || !isSameSecret(getBearerToken(request), bridgeSecret)) {
    throw new Refusal('unauthenticated', 'invalid_credentials');
  }
  const address = decodeURIComponent(request.get('X-Envelope-To') ?? '');
  const [secret, domain] = address.toLowerCase().split('@');
  const match = domain === inboundDomain.toLowerCase() && (await findBySecret('email_in', secret));
  if (!match) throw new Refusal('not-found', 'unknown_recipient');
  return match.user;
}

export async function handleRecipientCheck(request, response, { config }) {
  await requireRecipient(request, config);
  response.sendStatus(204);
}

export async function handleMessage(request, response, { config, fileStore, now }) {
  const user = await requireRecipient(request, config);
  await enforceRateLimit(`mail-in:${user.id}`, { ...ENDPOINT_LIMITS.mail.rate, now });

  const message = await parseMessage(request.rawBody ?? '').catch(() => {
    throw new Refusal('invalid-argument', 'unreadable_message');
  });
  if (!message.isAutomaticResponse) await storeMessage(message, { user, fileStore, now });
  response.sendStatus(204);
}
