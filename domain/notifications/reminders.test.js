import { HOUR_MS } from '../days.js';
import { getNextCheckTime, getReminderEvent, planReminderCheck } from './reminders.js';

const DEADLINE = Date.parse('2027-03-10T12:00Z');
const TASK = {
  id: 'task',
  version: 1,
  status: 'open',
  ownerId: 'ben',
  createdBy: 'ana',
  dueDay: null,
  deadline: DEADLINE,
  deletedAt: null,
  updatedAt: DEADLINE - 100 * HOUR_MS,
};
const IMPORTED_LATE = { ...TASK, importId: 'import', updatedAt: DEADLINE + HOUR_MS };

describe('planReminderCheck', () => {
  test.each([
    ['created', undefined, TASK],
    ['rescheduled', { ...TASK, deadline: 1 }, TASK],
    ['reopened', { ...TASK, status: 'done' }, TASK],
    ['restored', { ...TASK, deletedAt: 1 }, TASK],
    ['imported with a future deadline', undefined, { ...TASK, importId: 'import' }],
  ])('schedules a task that was %s', (_name, before, after) => {
    expect(planReminderCheck(before, after).checkAt).toBe(DEADLINE - 48 * HOUR_MS);
  });

  test.each([
    ['renamed', TASK, { ...TASK, title: 'Renamed' }],
    ['completed', TASK, { ...TASK, status: 'done' }],
    ['created without a deadline', undefined, { ...TASK, deadline: null }],
    ['imported with a past deadline', undefined, IMPORTED_LATE],
  ])('ignores a task that was %s', (_name, before, after) => {
    expect(planReminderCheck(before, after)).toBeNull();
  });
});

describe('getReminderEvent', () => {
  test.each([1, 24, 48])('is due soon from exactly %i hours before the deadline', (leadHours) => {
    const threshold = DEADLINE - leadHours * HOUR_MS;
    expect(getReminderEvent(TASK, leadHours, threshold - 1)).toBeNull();
    expect(getReminderEvent(TASK, leadHours, threshold).type).toBe('due_soon');
  });

  test('is overdue after the deadline', () => {
    expect(getReminderEvent(TASK, 24, DEADLINE + 1)).toMatchObject({
      type: 'overdue',
      userId: 'ben',
    });
  });

  test('goes to the creator of an unassigned task', () => {
    expect(getReminderEvent({ ...TASK, ownerId: null }, 24, DEADLINE).userId).toBe('ana');
  });

  test('keeps its id when only the time zone of a day deadline changes', () => {
    const task = { ...TASK, dueDay: '2027-03-10' };
    const shifted = { ...task, deadline: DEADLINE + 8 * HOUR_MS };
    expect(getReminderEvent(shifted, 24, DEADLINE).id).toBe(
      getReminderEvent(task, 24, DEADLINE).id
    );
  });
});

describe('getNextCheckTime', () => {
  test.each([1, 24, 48])('stops %i hours before the deadline', (leadHours) => {
    const threshold = DEADLINE - leadHours * HOUR_MS;
    expect(getNextCheckTime(DEADLINE, threshold - 1)).toBe(threshold);
  });

  test('ends after the first overdue instant', () => {
    expect(getNextCheckTime(DEADLINE, DEADLINE)).toBe(DEADLINE + 1);
    expect(getNextCheckTime(DEADLINE, DEADLINE + 1)).toBeNull();
  });
});
