function mapKeys(object, getValue) {
  return Object.fromEntries(Object.keys(object).map((key) => [key, getValue(key)]));
}

/** The payload that undoes `payload`, given `task` as it was before. */
export function invertChange(task, payload) {
  const { deleted, tags, checklist, dueDay, deadline, ...fields } = payload;
  const inverse = mapKeys(fields, (name) => task[name]);

  if (deleted !== undefined) inverse.deleted = task.deletedAt !== null;
  if (tags) inverse.tags = mapKeys(tags, (tag) => task.tags.includes(tag));
  if (checklist) inverse.checklist = mapKeys(checklist, (id) => task.checklist[id] ?? null);
  if (dueDay !== undefined || deadline !== undefined) {
    Object.assign(inverse, task.dueDay ? { dueDay: task.dueDay } : { deadline: task.deadline });
  }
  return inverse;
}
