import { createTaskComparator } from './sorts.js';
import {
  countActiveFilters,
  createTaskFilter,
  EMPTY_QUERY,
  parseQuery,
  serializeQuery,
} from './taskQuery.js';

// 10 March 2027 is a Wednesday.
const CONTEXT = {
  now: Date.parse('2027-03-10T12:00Z'),
  today: '2027-03-10',
  timeZone: 'UTC',
  weekStart: 1,
};
const TASK = {
  projectId: 'launch',
  ownerId: 'ana',
  status: 'open',
  quadrant: 2,
  tags: [],
  dueDay: null,
  deadline: null,
};

const getDayFields = (dueDay) => ({ dueDay, deadline: Date.parse(`${dueDay}T23:59:59.999Z`) });

function isMatch(queryFields, taskFields, contextFields) {
  const filter = createTaskFilter(
    { ...EMPTY_QUERY, ...queryFields },
    { ...CONTEXT, ...contextFields }
  );
  return filter({ ...TASK, ...taskFields });
}

test.each([
  [{ projectIds: ['launch'] }, {}, { projectId: 'hiring' }],
  [{ ownerIds: ['ben', 'ana'] }, {}, { ownerId: null }],
  [{ ownerIds: [null] }, { ownerId: null }, {}],
  [{ statuses: ['open'] }, {}, { status: 'in_progress' }],
  [{ quadrants: [1, 2] }, {}, { quadrant: 3 }],
  [{ tags: ['legal'] }, { tags: ['press', 'legal'] }, { tags: ['press'] }],
  [{ ownerIds: ['ana'], statuses: ['open'] }, {}, { status: 'done' }],
  [{ deadlineRange: 'none' }, {}, getDayFields('2027-03-10')],
  [{ deadlineRange: 'overdue' }, getDayFields('2027-03-09'), getDayFields('2027-03-10')],
  [{ deadlineRange: 'today' }, getDayFields('2027-03-10'), {}],
  [{ deadlineRange: 'thisWeek' }, getDayFields('2027-03-14'), getDayFields('2027-03-07')],
  [{ deadlineRange: 'next7Days' }, getDayFields('2027-03-17'), getDayFields('2027-03-18')],
  [{ deadlineRange: 'thisMonth' }, getDayFields('2027-03-31'), getDayFields('2027-04-01')],
  [
    { deadlineRange: 'custom', from: '2027-05-01' },
    getDayFields('2027-05-01'),
    getDayFields('2027-04-30'),
  ],
])('%j includes %j and excludes %j', (query, includedFields, excludedFields) => {
  expect([isMatch(query, includedFields), isMatch(query, excludedFields)]).toEqual([true, false]);
});

test('"this week" follows the week start', () => {
  expect(isMatch({ deadlineRange: 'thisWeek' }, getDayFields('2027-03-07'), { weekStart: 0 })).toBe(
    true
  );
});

test('a saved "this week" stays relative', () => {
  const query = parseQuery(serializeQuery({ ...EMPTY_QUERY, deadlineRange: 'thisWeek' }));
  expect(isMatch(query, getDayFields('2027-06-04'), { today: '2027-06-01' })).toBe(true);
});

test('a query survives serialization', () => {
  const query = {
    ...EMPTY_QUERY,
    text: 'a',
    ownerIds: [null, 'ana'],
    quadrants: [1],
    sort: 'owner',
  };
  expect(parseQuery(serializeQuery(query))).toEqual(query);
});

test.each([undefined, '{', 'null', '[]', '{"quadrants":[9],"sort":"size","from":"soon"}'])(
  'the invalid query %s parses as the empty query',
  (json) => {
    expect(parseQuery(json)).toEqual(EMPTY_QUERY);
  }
);

test('the deadline sort puts a completed task after an open one that is due later', () => {
  const completedTask = { ...TASK, deadline: 1, status: 'done' };
  const openTask = { ...TASK, deadline: 2 };
  expect([completedTask, openTask].sort(createTaskComparator('deadline'))).toEqual([
    openTask,
    completedTask,
  ]);
});

test('text and sort do not count as filters', () => {
  expect(
    countActiveFilters({
      ...EMPTY_QUERY,
      text: 'a',
      sort: 'owner',
      quadrants: [1, 2],
      deadlineRange: 'today',
    })
  ).toBe(2);
});

test.each([
  ['deadline', 'cba'],
  ['updated', 'acb'],
  ['owner', 'bac'],
])('the %s sort gives the order %s', (sort, expectedOrder) => {
  const tasks = [
    { ...TASK, id: 'a', deadline: null, updatedAt: 3, ownerId: 'ben' },
    { ...TASK, id: 'b', deadline: 20, updatedAt: 1, ownerId: 'ana' },
    { ...TASK, id: 'c', deadline: 10, updatedAt: 2, ownerId: null },
  ];
  tasks.sort(createTaskComparator(sort, ['ana', 'ben']));
  expect(tasks.map((task) => task.id).join('')).toBe(expectedOrder);
});
