import { dequal } from 'dequal/lite';

// These hold operations on a list or a map, not its new value.
const OPERATION_FIELDS = ['tags', 'checklist', 'mutedProjects', 'quadrantNames'];

function omitUndefined(fields) {
  return JSON.parse(JSON.stringify(fields));
}

function isUnchanged(row, fields, name) {
  if (OPERATION_FIELDS.includes(name)) return Object.keys(fields[name]).length === 0;
  if (name !== 'dueDay' && name !== 'deadline') return dequal(row[name], fields[name]);
  // The two deadline fields change together.
  const { dueDay = null, deadline = null } = fields;
  return dueDay === row.dueDay && (dueDay !== null || deadline === row.deadline);
}

/** Turns edits into changes that hold only the fields that differ from what the user sees. */
export function createEditor({ copy, view, createId, getNow, enqueue }) {
  function buildCreation(entity, { id = createId(), taskId, ...fields }) {
    const target = { entity, entityId: id, taskId, kind: 'create' };
    const payload = omitUndefined(fields);
    return { ...target, id: createId(), payload, baseVersion: 0, createdAt: getNow() };
  }

  function buildUpdate(entity, { id, fields, baseNotes }) {
    const row = view.getRow(entity, id);
    const definedFields = omitUndefined(fields);
    // An edit to a row that has just left the device is still sent, so that it is not lost.
    const entries = Object.entries(definedFields).filter(
      ([name]) => !row || !isUnchanged(row, definedFields, name)
    );
    if (entries.length === 0) return null;

    const target = { entity, entityId: id, taskId: row?.taskId ?? undefined, kind: 'update' };
    const baseVersion = copy.getRow(entity, id)?.version ?? 0;
    const payload = Object.fromEntries(entries);
    return { ...target, id: createId(), payload, baseVersion, baseNotes, createdAt: getNow() };
  }

  function createMany(entity, fieldsList) {
    const changes = fieldsList.map((fields) => buildCreation(entity, fields));
    enqueue(changes);
    return changes.map((change) => change.entityId);
  }

  function updateMany(entity, updates) {
    const changes = updates.map((update) => buildUpdate(entity, update)).filter(Boolean);
    if (changes.length > 0) enqueue(changes);
  }

  return {
    createMany,
    updateMany,
    create: (entity, fields) => createMany(entity, [fields])[0],
    /** `baseNotes` is the text that a notes edit started from: any other is kept as replaced. */
    update: (entity, id, fields, { baseNotes } = {}) =>
      updateMany(entity, [{ id, fields, baseNotes }]),
  };
}
