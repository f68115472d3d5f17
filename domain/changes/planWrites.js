import { ENTITIES } from './entities/index.js';

/** Prefixed with the user's id, so that nobody can advance the sequence of another's device. */
export function getDeviceKey(actorId, deviceId) {
  return `${actorId}_${deviceId}`;
}

export function isApplied(row, change, actorId) {
  return row?.appliedSequences?.[getDeviceKey(actorId, change.deviceId)] >= change.sequence;
}

function stampWrite({ entity, before, row }, change, { actorId, now }) {
  const deviceKey = getDeviceKey(actorId, change.deviceId);
  const appliedSequences = { ...before?.appliedSequences };
  if (change.sequence) appliedSequences[deviceKey] = change.sequence;
  const stamp = {
    version: (before?.version ?? 0) + 1,
    updatedAt: now,
    updatedBy: actorId,
    updatedFrom: deviceKey,
    appliedSequences,
  };
  return { entity, row: { ...row, ...stamp } };
}

/**
 * The rows that `change` writes, its own target first, with no access check.
 * Empty when it is already applied, creates a row that exists, or updates one that does not.
 * The device's overlay and both write routes share this function.
 */
export function planWrites(change, context) {
  const { entity, entityId, kind } = change;
  const definition = ENTITIES[entity];
  const before = context.read(entity, entityId);
  if (isApplied(before, change, context.actorId)) return [];
  if (kind === 'create' ? before : !before) return [];

  const after = before
    ? definition.update(before, change, context)
    : { ...definition.create(change, context), id: entityId };
  const sideEffects = before && definition.listSideEffects?.({ change, before, after }, context);

  return [{ entity, before, row: after }, ...(sideEffects ?? [])]
    .filter(Boolean)
    .map((write) => stampWrite(write, change, context));
}
