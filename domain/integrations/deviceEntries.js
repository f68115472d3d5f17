import { HOUR_MS, MINUTE_MS, toInstant } from '../days.js';
import { getTaskUrl } from './taskLinks.js';

// An entry is a reminder on iOS and a calendar event on Android:
// { title, notes, url, dueDay, dueAt, alarmAt }. `dueAt` is local midnight for a day deadline.

export const MAX_DEVICE_ENTRY_COUNT = 500;
const TASK_LINK = /\/tasks\/[\w~-]+\s*$/;
const DAY_ALARM_TIME = '09:00';

function getEntryTimes({ dueDay, deadline }, { leadHours, deviceTimeZone }) {
  if (!dueDay) {
    const dueAt = deadline - (deadline % MINUTE_MS);
    return { dueAt, alarmAt: dueAt - leadHours * HOUR_MS };
  }
  // Counting the lead time from the end of the day would ring at midnight.
  const alarmAt = toInstant(dueDay, DAY_ALARM_TIME, deviceTimeZone) - leadHours * HOUR_MS;
  return { dueAt: toInstant(dueDay, '00:00', deviceTimeZone), alarmAt };
}

export function buildDeviceEntry(task, { project, appUrl, ...clock }) {
  const url = getTaskUrl(appUrl, task.id);
  const notes = `${project.name}\n${url}`;
  return { title: task.title, notes, url, dueDay: task.dueDay, ...getEntryTimes(task, clock) };
}

const getEntryKey = ({ title, notes, dueAt, alarmAt }) =>
  JSON.stringify([title.trim(), notes.trim(), dueAt, alarmAt]);

/**
 * The writes that turn `storedEntries` (each with its device `id`) into `expectedEntries`. A changed
 * entry is replaced. An entry that does not end in a task link is the user's own, and is left alone.
 */
export function planDeviceSync(storedEntries, expectedEntries) {
  const missingEntries = new Map(expectedEntries.map((entry) => [getEntryKey(entry), entry]));
  const idsToRemove = [];
  for (const entry of storedEntries.filter(({ notes }) => TASK_LINK.test(notes))) {
    const isExpected = missingEntries.delete(getEntryKey(entry));
    if (!isExpected) idsToRemove.push(entry.id);
  }
  return { idsToRemove, entriesToAdd: [...missingEntries.values()] };
}
