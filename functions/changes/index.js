import * as z from 'zod/mini';

import { Refusal } from '../../domain/errors.js';
import { MAX_BATCH_CHANGE_COUNT } from '../../domain/limits.js';
import { commitChanges } from '../core/changes.js';

const applyChanges = {
  // Each change is validated on its own, so that an invalid one does not block the others.
  input: z.object({
    changes: z.array(z.unknown()).check(z.minLength(1), z.maxLength(MAX_BATCH_CHANGE_COUNT)),
  }),

  async run({ changes }, caller) {
    const reply = await commitChanges(changes, caller);
    const { refusal } = reply.results[0];
    // Nothing was applied, so the HTTP status reports the refusal.
    if (refusal) throw new Refusal(refusal.code, refusal.reason, { results: reply.results });
    return reply;
  },
};

export function createChangesFeature() {
  return { operations: { 'changes.apply': applyChanges } };
}
