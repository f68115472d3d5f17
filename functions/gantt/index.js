import * as z from 'zod/mini';

import { idSchema } from '../../domain/schemas.js';
import { addBlocker, removeBlocker } from './blockers.js';

const linkSchema = z.object({ taskId: idSchema, blockerId: idSchema });

export function createGanttFeature() {
  return {
    operations: {
      'gantt.addBlocker': { input: linkSchema, run: addBlocker },
      'gantt.removeBlocker': { input: linkSchema, run: removeBlocker },
    },
  };
}
