import { GrpcStatus } from 'firebase-admin/firestore';

import { requireProject } from '../core/access.js';
import { db, stampFields } from '../core/database.js';

const MAX_BATCH_WRITE_COUNT = 400;
// A commit holds 10 MiB, index entries included.
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

/** A task precedes its comments, so an interruption leaves no comment without its task. */
function listWrites(rows) {
  return rows.flatMap(({ task, comments }) => [
    { taskId: task.id, path: `tasks/${task.id}`, row: task },
    ...comments.map((row) => ({
      taskId: task.id,
      path: `tasks/${task.id}/comments/${row.id}`,
      row,
    })),
  ]);
}

function splitIntoBatches(writes) {
  const batches = [];
  let byteCount = Infinity;
  for (const write of writes) {
    if (byteCount > MAX_BATCH_BYTES || batches.at(-1).length === MAX_BATCH_WRITE_COUNT) {
      batches.push([]);
      byteCount = 0;
    }
    batches.at(-1).push(write);
    byteCount += Buffer.byteLength(JSON.stringify(write.row));
  }
  return batches;
}

/** Omits what an earlier run stored, and whatever belongs to a task since moved or purged. */
async function selectMissingWrites(writes, projectId) {
  const paths = new Set(
    writes.flatMap(({ path, taskId }) => [path, `tasks/${taskId}`, `retiredIds/${taskId}`])
  );
  const references = [...paths].map((path) => db.doc(path));
  const snapshots = await db.getAll(...references, { fieldMask: ['projectId'] });
  const stored = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));

  return writes.filter(({ path, taskId }) => {
    const storedTask = stored.get(`tasks/${taskId}`);
    const hasMoved = storedTask && storedTask.projectId !== projectId;
    return !stored.get(path) && !stored.get(`retiredIds/${taskId}`) && !hasMoved;
  });
}

async function storeBatch(batch, { projectId, isNew }, caller) {
  const writes = isNew ? batch : await selectMissingWrites(batch, projectId);
  try {
    await db.runTransaction(async (transaction) => {
      // Stops the import if the project is deleted meanwhile.
      await requireProject(projectId, caller, { transaction });
      writes.forEach(({ path, row }) => transaction.create(db.doc(path), stampFields(row)));
    });
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    // An overlapping run of the same import has stored some of the batch.
    await storeBatch(batch, { projectId, isNew: false }, caller);
  }
}

/** Stores each of `rows` at most once. `target.isNew` skips the check for an earlier run's rows. */
export async function storeRows(rows, target, caller) {
  for (const batch of splitIntoBatches(listWrites(rows))) await storeBatch(batch, target, caller);
}
