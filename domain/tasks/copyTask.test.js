import { buildTask } from './buildTask.js';
import { getCopyFields } from './copyTask.js';

const project = {
  id: 'launch',
  visibility: 'shared',
  overLimitIds: [],
  members: { kim: { role: 'owner', timezone: 'UTC' } },
};
const context = { project, actorId: 'kim', now: 1_000 };
const copyTask = (fields) =>
  buildTask(getCopyFields(buildTask(fields, context), project, context.now), context);

test('a copy keeps the text, owner, deadline and tags', () => {
  const fields = { title: 'Plan', notes: 'Draft', ownerId: 'kim', dueDay: '2027-03-10' };
  expect(copyTask({ ...fields, tags: { web: true } })).toMatchObject({ ...fields, tags: ['web'] });
});

test('a copy of a finished task is open, with its checklist unticked', () => {
  const copy = copyTask({ status: 'done', checklist: { a: { text: 'Call', done: true } } });
  expect(copy).toMatchObject({ status: 'open', checklist: { a: { text: 'Call', done: false } } });
});

test('a copy drops an owner who has left the project', () => {
  expect(copyTask({ ownerId: 'former-member' }).ownerId).toBeNull();
});
