import { listCommentEvents, listTaskEvents } from './events.js';

const TASK = {
  id: 'task',
  version: 1,
  status: 'open',
  ownerId: null,
  assignedBy: null,
  createdBy: 'ana',
  updatedBy: 'ana',
  deletedAt: null,
};
const DELEGATED = { ...TASK, version: 2, ownerId: 'ben', assignedBy: 'ana' };

const summarizeEvents = (events) => events.map(({ type, userId }) => `${type}:${userId}`);
const completeTask = (task, userId) => ({
  ...task,
  version: 3,
  status: 'done',
  completedBy: userId,
  updatedBy: userId,
});

describe('listTaskEvents', () => {
  test.each([
    ['an assignment', TASK, DELEGATED, ['assigned:ben']],
    ['a task created for someone else', undefined, DELEGATED, ['assigned:ben']],
    ['a self-assignment', TASK, { ...DELEGATED, updatedBy: 'ben' }, []],
    ['an edit of another field', DELEGATED, { ...DELEGATED, version: 3 }, []],
    ['an unassignment', DELEGATED, TASK, []],
    ['an import', undefined, { ...DELEGATED, importId: 'import' }, []],
    ['an assignment after an import', TASK, { ...DELEGATED, importId: 'import' }, ['assigned:ben']],
    ['the next occurrence of a repeat', undefined, { ...DELEGATED, generatedVersion: 2 }, []],
    ['a completion by the assignee', DELEGATED, completeTask(DELEGATED, 'ben'), ['completed:ana']],
    ['a completion by the delegator', DELEGATED, completeTask(DELEGATED, 'ana'), []],
    ['a completion of an unassigned task', TASK, completeTask(TASK, 'ben'), []],
  ])('%s', (_name, before, after, expected) => {
    expect(summarizeEvents(listTaskEvents(before, after))).toEqual(expected);
  });
});

describe('listCommentEvents', () => {
  const comment = { id: 'comment', authorId: 'cam', mentionIds: ['ben', 'eve'] };
  const events = listCommentEvents(comment, DELEGATED, ['cam', 'dee', 'ben']);

  test('addresses each participant once, except the author', () => {
    expect(events.map(({ userId }) => userId).sort()).toEqual(['ana', 'ben', 'dee', 'eve']);
  });

  test('marks the mentioned users', () => {
    expect(events.filter(({ isMention }) => isMention).map(({ userId }) => userId)).toEqual([
      'ben',
      'eve',
    ]);
  });
});
