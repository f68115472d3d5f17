import { buildAgenda, getWorkloadKey, listWorkloads } from './people.js';

const CONTEXT = { personId: 'ben', viewerId: 'ana', week: { start: 100, end: 200 }, now: 150 };
const DEFAULTS = {
  status: 'open',
  ownerId: 'ben',
  deadline: null,
  completedAt: null,
  blockedBy: [],
};

function listSectionIds(section, taskFields) {
  const tasks = taskFields.map((fields) => ({ ...DEFAULTS, ...fields }));
  return buildAgenda(tasks, CONTEXT)[section].map(({ id }) => id);
}

test('late lists only the person’s overdue tasks', () => {
  const tasks = [
    { id: 'late', deadline: 149 },
    { id: 'upcoming', deadline: 151 },
    { id: 'viewer', deadline: 149, ownerId: 'ana' },
  ];
  expect(listSectionIds('late', tasks)).toEqual(['late']);
});

test('finished lists this week’s completions that reports credit to the person', () => {
  const tasks = [
    { id: 'assigned', status: 'done', completedAt: 100, completedBy: 'ana' },
    { id: 'unassigned', status: 'done', completedAt: 120, completedBy: 'ben', ownerId: null },
    { id: 'lastWeek', status: 'done', completedAt: 99, completedBy: 'ben' },
  ];
  expect(listSectionIds('finished', tasks)).toEqual(['unassigned', 'assigned']);
});

test('the viewer waits for tasks that they delegated or that block their own', () => {
  const tasks = [
    { id: 'delegated', assignedBy: 'ana' },
    { id: 'blocker', assignedBy: 'cam' },
    { id: 'unrelated', assignedBy: 'cam' },
    { id: 'blocked', ownerId: 'ana', blockedBy: ['blocker'] },
  ];
  expect(listSectionIds('awaitedFromPerson', tasks)).toEqual(['delegated', 'blocker']);
});

test('the person waits only for open tasks', () => {
  const tasks = [
    { id: 'open', ownerId: 'ana', assignedBy: 'ben' },
    { id: 'done', ownerId: 'ana', assignedBy: 'ben', status: 'done' },
  ];
  expect(listSectionIds('awaitedFromViewer', tasks)).toEqual(['open']);
});

test('workloads list every member once, with the most Q1 tasks first', () => {
  const projects = [{ memberIds: ['ana', 'ben'] }, { memberIds: ['ana', 'cam'] }];
  const openCounts = {
    [getWorkloadKey({ ownerId: 'ana', quadrant: 2 })]: 5,
    [getWorkloadKey({ ownerId: 'cam', quadrant: 1 })]: 2,
  };
  const totals = listWorkloads(projects, openCounts).map(({ memberId, openCount }) => [
    memberId,
    openCount,
  ]);
  expect(totals).toEqual([
    ['cam', 2],
    ['ana', 5],
    ['ben', 0],
  ]);
});
