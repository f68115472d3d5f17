import { Refusal } from '../errors.js';
import { ENTITIES } from './entities/index.js';
import { getDeviceKey, isApplied, planWrites } from './planWrites.js';

/**
 * Checks a valid change against the current rows, and throws a Refusal if it is not allowed.
 * Returns `writes` to store, `rows` for the sender's copy, and whether it met another's edit.
 */
export function resolveChange(change, context) {
  const { entity, entityId } = change;
  const definition = ENTITIES[entity];
  const before = context.read(entity, entityId);

  // The late retry of a creation must not bring back what has been removed for good since.
  if (!before && (change.kind === 'update' || context.read('retiredId', entityId))) {
    throw new Refusal('not-found', 'not_found');
  }
  if (before && !definition.canRead(before, context)) {
    // The retry of a change that took effect before its author lost access is not a refusal.
    if (isApplied(before, change, context.actorId))
      return { writes: [], rows: [], isMerged: false };
    throw new Refusal('permission-denied', 'no_access');
  }

  const writes = planWrites(change, context);
  if (writes.length === 0) return { writes, rows: [{ entity, row: before }], isMerged: false };

  definition.authorize?.({ change, before, after: writes[0].row }, context);
  const isMerged =
    before?.version > change.baseVersion &&
    before.updatedFrom !== getDeviceKey(context.actorId, change.deviceId);
  return { writes, rows: writes, isMerged };
}

/** Whether the device of `userId` may write `change` to `row` itself, without the server. */
export function isDirectChange(change, row, userId) {
  return ENTITIES[change.entity].isWritableBy(userId, row, change);
}
