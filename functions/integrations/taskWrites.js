import { Refusal } from '../../domain/errors.js';
import { MAX_NOTES_LENGTH } from '../../domain/limits.js';
import { fitTaskText, splitIntoComments } from '../../domain/tasks/fitTaskText.js';
import { commitChanges } from '../core/changes.js';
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

/** Commits `changes` in one transaction, and returns the first one's row. */
async function commitInOrder(changes, { userId, now }) {
  // Ascending times keep comments in reading order; none may be later than `now`.
  const timedChanges = changes.map((change, index) => ({
    ...change,
    deviceId: 'server',
    createdAt: now - (changes.length - 1 - index),
  }));
  const { results, rows } = await commitChanges(timedChanges, { userId, now });
  const refusal = results.find((result) => result.refusal)?.refusal;
  if (refusal) throw new Refusal(refusal.code, refusal.reason);
  return rows[0].row;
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
  return commitInOrder([change, ...buildCommentChanges(taskId, 'overflow', comments)], context);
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
  await commitInOrder(changes, context);
}
