import * as z from 'zod/mini';

import { idSchema, nameSchema } from '../../domain/schemas.js';
import { bindServices } from '../core/bindServices.js';
import { linkTokenInput } from '../core/linkTokenInput.js';
import { createLink, listLinks, revokeLink } from './manageLinks.js';
import { openLink } from './openLink.js';

export function createClientLinksFeature(services) {
  return {
    operations: bindServices(services, {
      'clientLinks.create': {
        input: z.object({ projectId: idSchema, name: nameSchema, includesDiscussion: z.boolean() }),
        run: createLink,
      },
      'clientLinks.list': { input: z.object({ projectId: idSchema }), run: listLinks },
      'clientLinks.revoke': {
        input: z.object({ projectId: idSchema, linkId: idSchema }),
        run: revokeLink,
      },
      'clientLinks.open': {
        isPublic: true,
        input: linkTokenInput,
        run: openLink,
      },
    }),
  };
}
