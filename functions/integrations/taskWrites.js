import { MAX_NOTES_LENGTH } from '../../domain/limits.js';
import { fitTaskText, splitIntoComments } from '../../domain/tasks/fitTaskText.js';
import { applyServerChanges } from '../core/changes.js';
import { readRow } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';

const TASK_ID_LENGTH = 24;

/** The same request from the same user maps to the same task, which makes a redelivery a no-op. */
export function deriveTaskId(userId, requestId) {
  return hashSecret(`${userId}:${requestId}`).slice(0, TASK_ID_LENGTH);
}

function buildCommentChanges(taskId, idPrefix, bodies) {
  return bodies.map((body, index) => ({
    entity: 'comment',
    kind: 'create',
    entityId: `${taskId}-${idPrefix}-${index}`,
    taskId,
    payload: { body },
  }));
}

/** Creates a task together with the comments that its text overflows into. */
export function createTask(taskId, fields, context) {
  const { comments, ...text } = fitTaskText(fields);
  const change = {
    entity: 'task',
    kind: 'create',
    entityId: taskId,
    payload: { ...fields, ...text },
  };
  return applyServerChanges(
    [change, ...buildCommentChanges(taskId, 'overflow', comments)],
    context
  );
}

/** Appends `text` to a task's notes once, or posts it as comments when the notes are full. */
export async function appendToNotes(taskId, text, context) {
  const { notes: baseNotes } = await readRow(`tasks/${taskId}`);
  if (baseNotes.includes(text)) return;
  const notes = `${baseNotes}\n\n${text}`.trimStart();
  const changes =
    notes.length <= MAX_NOTES_LENGTH
      ? [{ entity: 'task', kind: 'update', entityId: taskId, baseNotes, payload: { notes } }]
      : buildCommentChanges(taskId, 'appendix', splitIntoComments(text));
  await applyServerChanges(changes, context);
}
