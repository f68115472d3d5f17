import * as z from 'zod/mini';

import { MINUTE_MS } from '../../domain/days.js';
import { idSchema } from '../../domain/schemas.js';
import { db } from '../core/database.js';
import { forEachDocument } from '../core/forEachDocument.js';
import { finishMove } from './finishMove.js';
import { startMove } from './startMove.js';

export function createMovesFeature() {
  return {
    operations: {
      'tasks.move': {
        input: z.object({ taskId: idSchema, projectId: idSchema }),
        async run(input, caller) {
          await startMove(input, caller);
          await finishMove(input.taskId, caller.now);
        },
      },
    },

    jobs: {
      finishInterruptedMoves(now) {
        const moves = db.collection('taskMoves').where('startedAt', '<', now - MINUTE_MS);
        return forEachDocument(moves.orderBy('startedAt'), ({ id }) => finishMove(id, now));
      },
    },
  };
}
