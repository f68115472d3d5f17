import { buildTask } from '../../domain/tasks/buildTask';
import { decodePage, encodePage } from './pageFormat';

const CONTEXT = { project: { id: 'launch', members: {} }, actorId: 'ana', now: 1 };

test.each([{}, { status: 'done', dueDay: '2027-03-10', tags: { legal: true } }])(
  'a task with %j is read back whole',
  (fields) => {
    const items = [['task', buildTask({ id: 'brief', title: 'Brief', ...fields }, CONTEXT)]];

    expect(decodePage(encodePage(items))).toEqual(items);
  }
);
