import { buildDeviceEntry, planDeviceSync } from './deviceEntries.js';

const OPTIONS = {
  project: { name: 'Launch' },
  appUrl: 'https://app.test',
  leadHours: 24,
  deviceTimeZone: 'America/New_York',
};
const TASK = { id: 't1', title: 'Ship', dueDay: '2027-03-10' };
const ENTRY = buildDeviceEntry(TASK, OPTIONS);

describe('buildDeviceEntry', () => {
  test('rings on the morning before a day deadline', () => {
    expect(ENTRY.alarmAt).toBe(Date.parse('2027-03-09T09:00-05:00'));
  });

  test('rings one lead time before a timed deadline', () => {
    const task = { ...TASK, dueDay: null, deadline: Date.parse('2027-03-10T18:00Z') };
    expect(buildDeviceEntry(task, OPTIONS).alarmAt).toBe(Date.parse('2027-03-09T18:00Z'));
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
