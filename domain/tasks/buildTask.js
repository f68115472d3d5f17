import { applyChange } from './applyChange.js';
import { getDefaultPosition } from './positions.js';
import { DEFAULT_QUADRANT } from './quadrants.js';

/** A whole task from `fields`, which has the shape of a change's payload. */
export function buildTask(fields, { project, actorId, now }) {
  const blankTask = {
    projectId: project?.id,
    title: '',
    notes: '',
    quadrant: fields.quadrant ?? DEFAULT_QUADRANT,
    quadrantChangedAt: now,
    slidToUrgent: false,
    position: getDefaultPosition(now),
    ownerId: null,
    assignedBy: null,
    status: 'open',
    completedAt: null,
    completedBy: null,
    startDate: null,
    dueDay: null,
    deadline: null,
    urgencyDismissedFor: null,
    repeat: null,
    tags: [],
    checklist: {},
    blockedBy: [],
    notesReplacedAt: null,
    createdAt: now,
    createdBy: actorId,
    deletedAt: null,
    version: 1,
    updatedBy: actorId,
    updatedFrom: null,
    appliedSequences: {},
  };
  const defaultOwnerId = project?.visibility === 'private' ? actorId : null;
  const change = { payload: { ownerId: defaultOwnerId, ...fields }, createdAt: now };
  return applyChange(blankTask, change, { project, actorId, now });
}
