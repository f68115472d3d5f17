import { DAY_MS } from '../days.js';
import { buildTask } from '../tasks/buildTask.js';
import { isCompletedBy, listInsights } from './insights.js';
import { getReviewStep, isReviewedBy, listReviewItems } from './review.js';
import { isBecomingUrgent } from './urgency.js';
import { groupWebinars } from './webinars.js';

const NOW = Date.parse('2027-01-07T09:00Z');
const addDays = (dayCount) => NOW + dayCount * DAY_MS;

const createTask = (overrides) => ({
  ...buildTask({ title: 'Task' }, { actorId: 'kim', now: NOW }),
  ...overrides,
});

describe('isBecomingUrgent', () => {
  const deadline = addDays(2);

  test.each([
    ['a near deadline in quadrant 2', { deadline }, true],
    ['a near deadline in quadrant 4', { deadline, quadrant: 4 }, true],
    ['a passed deadline', { deadline: addDays(-1) }, true],
    ['a weekly repeat', { deadline, repeat: { unit: 'week', interval: 1 } }, true],
    ['a deadline moved since the dismissal', { deadline, urgencyDismissedFor: addDays(1) }, true],
    ['a dismissed deadline', { deadline, urgencyDismissedFor: deadline }, false],
    ['an urgent quadrant', { deadline, quadrant: 3 }, false],
    ['a distant deadline', { deadline: addDays(4) }, false],
    ['no deadline', {}, false],
    ['a completed task', { deadline, status: 'done' }, false],
    ['a daily habit', { deadline, repeat: { unit: 'day', interval: 1 } }, false],
  ])('for %s', (_name, overrides, expected) => {
    expect(isBecomingUrgent(createTask(overrides), NOW)).toBe(expected);
  });
});

describe('weekly review', () => {
  test.each([
    [{ quadrant: 1, deadline: addDays(-1), quadrantChangedAt: addDays(-9) }, 'overdue'],
    [{ quadrant: 1, quadrantChangedAt: addDays(-7) }, 'stale'],
    [{ quadrant: 1, quadrantChangedAt: addDays(-6) }, undefined],
    [{ quadrant: 2 }, 'undated'],
    [{ quadrant: 2, deadline: addDays(9) }, undefined],
    [{ quadrant: 3 }, 'undelegated'],
    [{ quadrant: 4, quadrantChangedAt: addDays(-30) }, 'old'],
    [{ quadrant: 4, quadrantChangedAt: addDays(-29) }, undefined],
  ])('puts %j in step %s', (overrides, expected) => {
    expect(getReviewStep(createTask(overrides), NOW)).toBe(expected);
  });

  test('leaves out a task that the user has delegated', () => {
    expect(isReviewedBy(createTask({ ownerId: 'sam' }), 'kim')).toBe(false);
  });

  test('orders by step, then oldest first', () => {
    const tasks = [
      createTask({ id: 'new-undated' }),
      createTask({ id: 'old-undated', quadrantChangedAt: addDays(-3) }),
      createTask({ id: 'overdue', quadrant: 1, deadline: addDays(-1) }),
    ];
    const taskIds = listReviewItems(tasks, NOW).map(({ taskId }) => taskId);
    expect(taskIds).toEqual(['overdue', 'old-undated', 'new-undated']);
  });
});

describe('insights', () => {
  const calendar = { today: '2027-01-07', timeZone: 'Europe/Berlin', weekStart: 1 };
  const createCompletedTasks = (count, overrides) =>
    Array.from({ length: count }, () =>
      createTask({ status: 'done', completedAt: NOW, ...overrides })
    );
  const tasks = [
    ...createCompletedTasks(3, { quadrant: 2 }),
    ...createCompletedTasks(1, { quadrant: 1, slidToUrgent: true }),
    ...createCompletedTasks(1, { quadrant: 1, slidToUrgent: true, completedAt: addDays(-7) }),
    ...createCompletedTasks(5, { quadrant: 3, completedAt: addDays(-7) }),
    ...createCompletedTasks(9, { quadrant: 2, completedAt: addDays(-60) }),
  ];
  const [scheduled, slid] = listInsights(tasks, calendar);

  test('gives the share of recent work finished in quadrant 2', () => {
    expect(scheduled).toMatchObject({ share: 0.3, sampleSize: 10, advice: 'mostlyDelegable' });
  });

  test('gives the share of quadrant 2 work that slid into quadrant 1', () => {
    expect(slid).toMatchObject({ share: 0.4, sampleSize: 5, advice: 'moderate' });
  });

  test('tells a week with no data from a share of 0', () => {
    expect(scheduled.weeks.slice(-3)).toEqual([
      { firstDay: '2026-12-21', share: null },
      { firstDay: '2026-12-28', share: 0 },
      { firstDay: '2027-01-04', share: 0.75 },
    ]);
  });

  test('gives no advice on too little data', () => {
    const [insight] = listInsights(createCompletedTasks(4), calendar);
    expect(insight).toMatchObject({ advice: null, missingCount: 6 });
  });

  test('credits the assignee, not the user who ticked the task', () => {
    const task = createTask({ status: 'done', ownerId: 'sam', completedBy: 'kim' });
    expect([isCompletedBy(task, 'sam'), isCompletedBy(task, 'kim')]).toEqual([true, false]);
  });
});

test('groupWebinars keeps a running webinar upcoming and omits an ended one with no recording', () => {
  const running = { startsAt: NOW - 1, durationMinutes: 30 };
  const ended = { startsAt: addDays(-1), durationMinutes: 30 };
  const recorded = { ...ended, recordingUrl: 'https://example.org/recording' };
  expect(groupWebinars([running, ended, recorded], NOW)).toEqual({
    upcoming: [running],
    recorded: [recorded],
  });
});
