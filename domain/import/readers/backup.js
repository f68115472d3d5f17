import * as z from 'zod/mini';

import { taskFieldsSchema } from '../../changes/changeSchema.js';
import { MAX_QUADRANT_NAME_LENGTH } from '../../limits.js';
import { createTextSchema, instantSchema } from '../../schemas.js';
import { QUADRANTS } from '../../tasks/quadrants.js';
import { addWarning, createAssignee, createItem } from '../items.js';

const { status, startDate, dueDay, deadline, repeat } = taskFieldsSchema.shape;
const createListSchema = (entrySchema) => z._default(z.array(entrySchema), []);
const optionalInstant = z._default(z.nullable(instantSchema), null);

const taskSchema = z.object({
  id: z.string(),
  title: z.string(),
  notes: z.optional(z.string()),
  quadrant: z.literal(QUADRANTS),
  status,
  startDate,
  dueDay,
  deadline,
  repeat,
  ownerName: z.nullish(z.string()),
  createdAt: optionalInstant,
  completedAt: optionalInstant,
  tags: createListSchema(z.string()),
  checklist: createListSchema(z.object({ text: z.string(), done: z.boolean() })),
  blockedBy: createListSchema(z.string()),
  comments: createListSchema(
    z.object({ body: z.string(), authorName: z.string(), createdAt: optionalInstant })
  ),
  attachments: createListSchema(z.unknown()),
});

export const backupSchema = z.object({
  projects: z.array(
    z.object({
      name: z.string(),
      archived: z._default(z.boolean(), false),
      quadrantNames: z._default(
        z.partialRecord(z.enum(QUADRANTS.map(String)), createTextSchema(MAX_QUADRANT_NAME_LENGTH)),
        {}
      ),
      tasks: z.array(taskSchema),
      trash: createListSchema(z.unknown()),
    })
  ),
});

function readTask({ id, ownerName, blockedBy, attachments, ...fields }, projectKey) {
  const item = createItem({
    ...fields,
    key: id,
    projectKey,
    priority: `Quadrant ${fields.quadrant}`,
    assignee: createAssignee(ownerName),
  });
  if (attachments.length > 0) addWarning(item, 'attachments_omitted');
  return item;
}

function readProjectTasks(tasks, projectKey) {
  const items = tasks.map((task) => readTask(task, projectKey));
  const itemsById = new Map(items.map((item) => [item.key, item]));
  // A link to a task that is in the Trash or in another project was already inactive.
  tasks.forEach(({ blockedBy }, index) => {
    items[index].blockers = new Set(blockedBy.flatMap((id) => itemsById.get(id) ?? []));
  });
  return items;
}

/** Reads the app's own export. `backup` is the output of `backupSchema`. */
export function readBackup(backup) {
  const trashCount = backup.projects.reduce((sum, { trash }) => sum + trash.length, 0);
  return {
    format: 'fourmost',
    projects: backup.projects.map(({ tasks, trash, ...fields }, index) => ({
      ...fields,
      key: String(index),
    })),
    items: backup.projects.flatMap(({ tasks }, index) => readProjectTasks(tasks, String(index))),
    warnings: trashCount > 0 ? [{ reason: 'trash_omitted', value: String(trashCount) }] : [],
  };
}
