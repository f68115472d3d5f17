import * as z from 'zod/mini';

import * as limits from '../limits.js';
import { repeatSchema } from '../repeats/repeatSchema.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeZoneSchema,
} from '../schemas.js';
import { getSeriesId } from '../tasks/occurrences.js';
import { QUADRANTS } from '../tasks/quadrants.js';
import { STATUSES } from '../tasks/states.js';

// Adding 1 to a position of this size still gives a different number.
const MAX_POSITION = 1e15;
// Tags and checklist ids travel as object keys, and the callable protocol cannot encode these.
const RESERVED_KEYS = ['@type', 'hasOwnProperty'];
const encodableKeyCheck = z.refine((key) => !RESERVED_KEYS.includes(key));

const createOptionalFields = (shape) => z.partial(z.strictObject(shape));

const titleSchema = createRequiredTextSchema(limits.MAX_TITLE_LENGTH);
const positionSchema = z.number().check(z.gte(-MAX_POSITION), z.lte(MAX_POSITION));
const tagSchema = createRequiredTextSchema(limits.MAX_TAG_LENGTH).check(encodableKeyCheck);
const checklistItemSchema = createOptionalFields({
  text: titleSchema,
  done: z.boolean(),
  position: positionSchema,
});

export const taskFieldsSchema = createOptionalFields({
  title: titleSchema,
  notes: createTextSchema(limits.MAX_NOTES_LENGTH),
  quadrant: z.literal(QUADRANTS),
  position: positionSchema,
  ownerId: z.nullable(idSchema),
  status: z.enum(STATUSES),
  startDate: z.nullable(daySchema),
  dueDay: z.nullable(daySchema),
  deadline: z.nullable(instantSchema),
  urgencyDismissedFor: z.nullable(instantSchema),
  repeat: z.nullable(repeatSchema),
  tags: z.record(tagSchema, z.boolean()),
  checklist: z.record(idSchema.check(encodableKeyCheck), z.nullable(checklistItemSchema)),
  deleted: z.boolean(),
});

const commentSchema = z.strictObject({
  body: createRequiredTextSchema(limits.MAX_COMMENT_LENGTH),
  mentionIds: z.optional(z.array(idSchema).check(z.maxLength(limits.PLAN_LIMITS.pro.memberCount))),
});

const quadrantNamesSchema = z.partialRecord(
  z.enum(QUADRANTS.map(String)),
  z.nullable(createTextSchema(limits.MAX_QUADRANT_NAME_LENGTH))
);

const savedFilterShape = {
  name: nameSchema,
  query: createTextSchema(limits.MAX_FILTER_QUERY_LENGTH),
};

const PAYLOAD_SCHEMAS = {
  'task.create': z.extend(taskFieldsSchema, { projectId: idSchema, title: titleSchema }),
  'task.update': taskFieldsSchema,
  'comment.create': commentSchema,
  'comment.update': z.union([commentSchema, z.strictObject({ deleted: z.literal(true) })]),
  'project.create': z.strictObject({
    name: nameSchema,
    visibility: z.optional(z.enum(['private', 'shared'])),
    teamId: z.optional(idSchema),
    quadrantNames: z.optional(quadrantNamesSchema),
  }),
  'project.update': createOptionalFields({
    name: nameSchema,
    archived: z.boolean(),
    quadrantNames: quadrantNamesSchema,
  }),
  'user.update': createOptionalFields({
    displayName: nameSchema,
    timezone: timeZoneSchema,
    weekStart: z.int().check(z.gte(0), z.lte(6)),
    reminderLeadHours: z.literal(limits.REMINDER_LEAD_HOURS),
    notifyAssigned: z.boolean(),
    notifyComment: z.boolean(),
    notifyDueSoon: z.boolean(),
    notifyOverdue: z.boolean(),
    notifyInvite: z.boolean(),
    notifyCompleted: z.boolean(),
    mutedProjects: z.record(idSchema, z.boolean()),
    defaultProjectId: z.nullable(idSchema),
  }),
  'savedFilter.create': z.strictObject(savedFilterShape),
  'savedFilter.update': createOptionalFields({ ...savedFilterShape, deleted: z.boolean() }),
  'notification.update': z.strictObject({ readAt: z.nullable(instantSchema) }),
};

const envelopeSchema = z.object({
  entity: z.string(),
  kind: z.string(),
  entityId: idSchema,
  taskId: z.optional(idSchema),
  deviceId: idSchema,
  sequence: z.optional(z.int().check(z.positive())),
  baseVersion: z.optional(z.int()),
  baseNotes: z.optional(z.string()),
  createdAt: instantSchema,
});

export const INVALID_CHANGE_RESULT = {
  refusal: { code: 'invalid-argument', reason: 'invalid_input' },
};

export function isValidChange(change) {
  if (!envelopeSchema.safeParse(change).success) return false;
  if (change.entity === 'comment' && !change.taskId) return false;
  // Occurrence ids are reserved for the tasks that completing a repeating task creates.
  const isOccurrenceId = getSeriesId(change.entityId) !== change.entityId;
  if (change.kind === 'create' && isOccurrenceId) return false;

  const payloadSchema = PAYLOAD_SCHEMAS[`${change.entity}.${change.kind}`];
  return payloadSchema?.safeParse(change.payload).success ?? false;
}
