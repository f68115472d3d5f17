import { DAY_MS, getDayStart, HOUR_MS, MINUTE_MS } from '../days.js';
import { getTaskUrl } from './taskLinks.js';

// An entry is a reminder on iOS and a calendar event on Android:
// { title, notes, url, dueDay, dueAt, alarmAt }. `dueAt` is local midnight for a day deadline.

export const MAX_DEVICE_ENTRY_COUNT = 500;
export const DEVICE_ENTRY_HORIZON_MS = 5 * 365 * DAY_MS;
const TASK_LINK = /\/tasks\/[\w~-]+\s*$/;
const DAY_DEADLINE_HOUR = 9;

/** A day deadline counts from the morning: counting from the day's end would ring at midnight. */
export function getAlarmOffsetMs({ dueDay }, leadHours) {
  return ((dueDay ? DAY_DEADLINE_HOUR : 0) - leadHours) * HOUR_MS;
}

function buildDeviceEntry(task, { projects, appUrl, leadHours, deviceTimeZone }) {
  const { title, dueDay, deadline } = task;
  const url = getTaskUrl(appUrl, task.id);
  const notes = `${projects.find(({ id }) => id === task.projectId).name}\n${url}`;
  const dueAt = dueDay ? getDayStart(dueDay, deviceTimeZone) : deadline - (deadline % MINUTE_MS);
  return { title, notes, url, dueDay, dueAt, alarmAt: dueAt + getAlarmOffsetMs(task, leadHours) };
}

/** The entries for the `tasks` whose deadlines are nearest to `now`. */
export function buildDeviceEntries(tasks, { now, ...options }) {
  const getDistance = ({ deadline }) => Math.abs(deadline - now);
  return tasks
    .filter((task) => getDistance(task) < DEVICE_ENTRY_HORIZON_MS)
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, MAX_DEVICE_ENTRY_COUNT)
    .map((task) => buildDeviceEntry(task, options));
}

const getEntryKey = ({ title, notes, dueAt, alarmAt }) =>
  JSON.stringify([title.trim(), notes.trim(), dueAt, alarmAt]);

/**
 * The writes that turn `storedEntries` (each with its device `id`) into `expectedEntries`.
 * A changed entry is replaced. One that does not end in a task link is the user's own, and stays.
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
