import { getDayEnd } from '../days.js';
import { describeAddedTask, describeDueTasks } from './speech.js';

const CLOCK = { now: Date.parse('2027-01-08T09:00+01:00'), timeZone: 'Europe/Paris', region: 'US' };

const buildDayTask = (title, dueDay) => ({
  title,
  dueDay,
  deadline: getDayEnd(dueDay, CLOCK.timeZone),
});
const buildTimedTask = (title, time) => ({
  title,
  dueDay: null,
  deadline: Date.parse(`${time}+01:00`),
});

test.each([
  [{ title: 'Call Kim', deadline: null }, 'Added Call Kim to Inbox.'],
  [
    buildTimedTask('Call Kim', '2027-01-09T15:00'),
    'Added Call Kim to Inbox, due tomorrow at 3 PM.',
  ],
  [buildDayTask('Call Kim', '2027-01-15'), 'Added Call Kim to Inbox, due on Friday, January 15.'],
])('describeAddedTask speaks %j', (task, expected) => {
  expect(describeAddedTask(task, { name: 'Inbox' }, CLOCK)).toBe(expected);
});

test('describeAddedTask follows the user’s region and clock', () => {
  const task = buildTimedTask('Call Kim', '2027-01-15T15:00');
  const clock = { ...CLOCK, region: 'DE', uses24HourClock: true };
  expect(describeAddedTask(task, { name: 'Inbox' }, clock)).toContain('15 January at 15:00.');
});

describe('describeDueTasks', () => {
  test('says so when nothing is due', () => {
    expect(describeDueTasks([buildDayTask('Later', '2027-01-09')], CLOCK)).toBe(
      'Nothing is due today.'
    );
  });

  test('separates due tasks from overdue ones', () => {
    const tasks = [
      buildDayTask('Pay rent', '2027-01-07'),
      buildTimedTask('Demo', '2027-01-08T16:30'),
    ];
    expect(describeDueTasks(tasks, CLOCK)).toMatch(
      /^1 task is due today: Demo at 4:30\sPM\. 1 task is overdue: Pay rent\.$/
    );
  });

  test('names three tasks and counts the rest', () => {
    const tasks = ['A', 'B', 'C', 'D', 'E'].map((title) => buildDayTask(title, '2027-01-08'));
    expect(describeDueTasks(tasks, CLOCK)).toBe('5 tasks are due today: A, B, C, and 2 more.');
  });
});
