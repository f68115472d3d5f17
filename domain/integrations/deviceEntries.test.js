import { buildDeviceEntries, planDeviceSync } from './deviceEntries.js';

const NOW = Date.parse('2027-03-10T18:00Z');
const OPTIONS = {
  now: NOW,
  projects: [{ id: 'p1', name: 'Launch' }],
  appUrl: 'https://app.test',
  leadHours: 24,
  deviceTimeZone: 'America/New_York',
};
const TASK = { id: 't1', projectId: 'p1', title: 'Ship', dueDay: null, deadline: NOW };
const [ENTRY] = buildDeviceEntries([TASK], OPTIONS);

describe('buildDeviceEntries', () => {
  test('sets the alarm one lead time before a timed deadline', () => {
    expect(ENTRY.alarmAt).toBe(Date.parse('2027-03-09T18:00Z'));
  });

  test('sets the alarm of a day deadline in the morning', () => {
    const [entry] = buildDeviceEntries([{ ...TASK, dueDay: '2027-03-10' }], OPTIONS);
    expect(entry.alarmAt).toBe(Date.parse('2027-03-09T09:00-05:00'));
  });

  test('prefers a current task to a backlog of overdue ones', () => {
    const backlog = Array(500).fill({ ...TASK, id: 'old', deadline: Date.parse('2026-01-01') });
    expect(buildDeviceEntries([...backlog, TASK], OPTIONS)).toContainEqual(ENTRY);
  });
});

describe('planDeviceSync', () => {
  test('writes nothing when the device is current', () => {
    expect(planDeviceSync([{ ...ENTRY, id: 'a' }], [ENTRY])).toEqual({
      idsToRemove: [],
      entriesToAdd: [],
    });
  });

  test('replaces the entry of a changed task', () => {
    const renamed = { ...ENTRY, title: 'Ship it' };
    expect(planDeviceSync([{ ...ENTRY, id: 'a' }], [renamed])).toEqual({
      idsToRemove: ['a'],
      entriesToAdd: [renamed],
    });
  });

  test('removes a duplicate', () => {
    const storedEntries = [
      { ...ENTRY, id: 'a' },
      { ...ENTRY, id: 'b' },
    ];
    expect(planDeviceSync(storedEntries, [ENTRY]).idsToRemove).toEqual(['b']);
  });

  test('keeps an entry that the user added', () => {
    expect(planDeviceSync([{ id: 'a', title: 'Milk', notes: '' }], []).idsToRemove).toEqual([]);
  });
});
