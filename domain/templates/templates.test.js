import { taskFieldsSchema } from '../changes/changeSchema.js';
import { buildTask } from '../tasks/buildTask.js';
import { listCopiedTasks } from './projectCopy.js';
import { listTemplateTasks, PROJECT_TEMPLATES } from './projectTemplates.js';

const PROJECT = { id: 'copy', members: { kim: { role: 'owner' } }, overLimitIds: [] };

const createTask = (id, overrides) => ({
  ...buildTask({ title: id }, { actorId: 'kim', now: 1 }),
  id,
  ...overrides,
});

const copyTasks = (tasks, includesCompleted) =>
  listCopiedTasks(tasks, { project: PROJECT, includesCompleted, now: 2 });

test.each(Object.keys(PROJECT_TEMPLATES))('template %s has valid tasks in every quadrant', (id) => {
  const tasks = listTemplateTasks(id, String).map((fields) => taskFieldsSchema.parse(fields));
  expect(new Set(tasks.map(({ quadrant }) => quadrant))).toEqual(new Set([1, 2, 3, 4]));
});

describe('listCopiedTasks', () => {
  const tasks = [
    createTask('completed', { status: 'done' }),
    createTask('deleted', { deletedAt: 1 }),
    createTask('series', { status: 'done' }),
    createTask('series~1'),
  ];

  test.each([
    [false, ['series~1']],
    [true, ['completed', 'series~1']],
  ])('with includesCompleted %s copies %j', (includesCompleted, expected) => {
    expect(copyTasks(tasks, includesCompleted).map(({ title }) => title)).toEqual(expected);
  });

  test.each(['startDate', 'dueDay', 'deadline', 'ownerId'])('omits %s', (field) => {
    const task = createTask('task', {
      startDate: '2027-01-01',
      dueDay: '2027-01-02',
      ownerId: 'kim',
    });
    expect(copyTasks([task])[0]).not.toHaveProperty(field);
  });
});
