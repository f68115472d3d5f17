import { onSchedule } from 'firebase-functions/scheduler';

import { createAccountFeature } from './account/index.js';
import { createAccountDeletionFeature } from './accountDeletion/index.js';
import { createAttachmentsFeature } from './attachments/index.js';
import { createAuthFeature } from './auth/index.js';
import { createBillingFeature } from './billing/index.js';
import { createChangesFeature } from './changes/index.js';
import { createClientLinksFeature } from './clientLinks/index.js';
import { createCoachingFeature } from './coaching/index.js';
import { createApi } from './core/api.js';
import { runAll } from './core/runAll.js';
import { onRowWritten } from './core/triggers.js';
import { createIntegrationsFeature } from './integrations/index.js';
import { createHistoryFeature } from './history/index.js';
import { createNotificationsFeature } from './notifications/index.js';
import { createProjectsFeature } from './projects/index.js';
import { createReportsFeature } from './reports/index.js';
import { createGanttFeature } from './gantt/index.js';
import { createMovesFeature } from './moves/index.js';
import { createRetentionFeature } from './retention/index.js';
import { createTeamsFeature } from './teams/index.js';
import { createTransferFeature } from './transfer/index.js';

// Each returns any of `{ operations, functions, jobs, onTaskWritten }`.
const FEATURE_FACTORIES = [
  createAccountFeature,
  createAccountDeletionFeature,
  createAuthFeature,
  createClientLinksFeature,
  createProjectsFeature,
  createTeamsFeature,
  createAttachmentsFeature,
  createBillingFeature,
  createChangesFeature,
  createIntegrationsFeature,
  createCoachingFeature,
  createNotificationsFeature,
  createReportsFeature,
  createHistoryFeature,
  createGanttFeature,
  createMovesFeature,
  createRetentionFeature,
  createTransferFeature,
];

/** Every feature's parts, merged. Tests and the dev launcher call `jobs` and `sweep` directly. */
export function createServer(services) {
  const features = FEATURE_FACTORIES.map((createFeature) => createFeature(services));
  const mergeParts = (name) => Object.assign({}, ...features.map((feature) => feature[name]));
  const jobs = mergeParts('jobs');
  const taskHandlers = features.map((feature) => feature.onTaskWritten).filter(Boolean);

  return {
    operations: new Map(Object.entries(mergeParts('operations'))),
    functions: mergeParts('functions'),
    jobs,
    sweep: (now) => runAll(Object.values(jobs), now),

    /** `before` is undefined on creation. Purges and move tombstones reach no handler. */
    async handleTaskWrite({ before, after }) {
      if (after && !after.movedTaskId) await runAll(taskHandlers, { before, after });
    },
  };
}

export function createFunctions(services) {
  const server = createServer(services);
  return {
    ...server.functions,
    api: createApi(server.operations),
    sweep: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      server.sweep(Date.now())
    ),
    onTaskWritten: onRowWritten('tasks/{taskId}', server.handleTaskWrite),
  };
}
