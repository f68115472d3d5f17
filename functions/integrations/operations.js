import * as z from 'zod/mini';

import { Refusal } from '../../domain/errors.js';
import { SECRET_KINDS } from '../../domain/integrations/records.js';
import { idSchema } from '../../domain/schemas.js';
import { requireProject } from '../core/access.js';
import { getEndpointUrl } from './endpoint.js';
import { issueSecret, readSecret, removeIntegration } from './records.js';

const targetSchema = z
  .strictObject({ kind: z.enum(SECRET_KINDS), projectId: z.nullish(idSchema) })
  .check(z.refine(({ kind, projectId }) => !projectId || kind === 'calendar_feed'));

const CREDENTIAL_FORMATTERS = {
  email_in: (secret, config) => ({ value: `${secret}@${config.inboundDomain}` }),
  calendar_feed: (secret, config) => ({ value: getEndpointUrl(config, `calendar/${secret}.ics`) }),
  voice: (secret, config) => ({
    value: `Bearer ${secret}`,
    addUrl: getEndpointUrl(config, 'voice/add'),
    dueUrl: getEndpointUrl(config, 'voice/due'),
  }),
};

/** Every operation returns `{ credential }`, which is null while the integration is off. */
export function createCredentialOperations({ config }) {
  async function issueAuthorizedSecret(target, caller) {
    if (target.kind === 'email_in' && !config.inboundDomain) {
      throw new Refusal('failed-precondition', 'email_in_unavailable');
    }
    if (target.projectId) await requireProject(target.projectId, caller);
    return issueSecret(target, config, caller.now);
  }

  const createOperation = (resolveSecret) => ({
    input: targetSchema,
    async run(input, caller) {
      const secret = await resolveSecret({ ...input, userId: caller.userId }, caller);
      return { credential: secret ? CREDENTIAL_FORMATTERS[input.kind](secret, config) : null };
    },
  });

  return {
    'integrations.get': createOperation((target) => readSecret(target, config)),
    'integrations.enable': createOperation(
      async (target, caller) =>
        (await readSecret(target, config)) ?? issueAuthorizedSecret(target, caller)
    ),
    'integrations.rotate': createOperation(issueAuthorizedSecret),
    'integrations.disable': createOperation(removeIntegration),
  };
}
