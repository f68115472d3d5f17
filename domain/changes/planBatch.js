import { Refusal } from '../errors.js';
import { INVALID_CHANGE_RESULT, isValidChange } from './changeSchema.js';
import { ENTITIES } from './entities/index.js';
import { getChangePath, getDocumentPath } from './paths.js';
import { resolveChange } from './resolveChange.js';

function listRequiredPaths(change, context) {
  const row = context.read(change.entity, change.entityId);
  const reads = ENTITIES[change.entity].listReads?.(change, row, context) ?? [];
  if (change.kind === 'create') reads.push({ entity: 'retiredId', id: change.entityId });
  const readPaths = reads.filter(Boolean).map(({ entity, id }) => getDocumentPath(entity, { id }));
  return [getChangePath(change), ...readPaths];
}

/** Loads in rounds, because a row names the next one to load: comment, task, project. */
async function loadRequiredRows(changes, { rowsByPath, createContext, loadRows }) {
  for (;;) {
    const paths = changes.flatMap((change) => listRequiredPaths(change, createContext(change)));
    const missingPaths = [...new Set(paths)].filter((path) => !rowsByPath.has(path));
    if (missingPaths.length === 0) return;
    const rows = await loadRows(missingPaths);
    missingPaths.forEach((path, index) => rowsByPath.set(path, rows[index]));
  }
}

function tryResolveChange(change, context) {
  try {
    return resolveChange(change, context);
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, reason: error.reason } };
    throw error;
  }
}

/**
 * Resolves `changes` in order against the rows that `loadRows(paths)` returns.
 * `results` has one `{ isMerged }` or `{ refusal }` for each change handled. It ends before a
 * change that would succeed after a refused one: that would record a higher sequence, and if the
 * reply were lost, the refused change would pass for applied on the retry.
 */
export async function planBatch(changes, { actorId, now, loadRows }) {
  const rowsByPath = new Map();
  const createContext = ({ taskId }) => ({
    actorId,
    now,
    read: (entity, id) => rowsByPath.get(getDocumentPath(entity, { id, taskId })),
  });
  const validChanges = changes.filter(isValidChange);
  await loadRequiredRows(validChanges, { rowsByPath, createContext, loadRows });

  const results = [];
  const writesByPath = new Map();
  const replyRowsByPath = new Map();
  for (const change of changes) {
    const { refusal, writes, rows, isMerged } = validChanges.includes(change)
      ? tryResolveChange(change, createContext(change))
      : INVALID_CHANGE_RESULT;

    if (refusal) {
      results.push({ refusal });
      continue;
    }
    if (results.at(-1)?.refusal) break;

    results.push({ isMerged });
    for (const { entity, row } of writes) {
      const path = getDocumentPath(entity, row);
      rowsByPath.set(path, row);
      writesByPath.set(path, row);
    }
    rows.forEach((item) => replyRowsByPath.set(getDocumentPath(item.entity, item.row), item));
  }
  return { results, writesByPath, rows: [...replyRowsByPath.values()] };
}
