// A stand-in for expo-calendar/legacy that follows its native sources: dates come back as ISO
// strings, and Android returns no events for a hidden calendar.

export const EntityTypes = { REMINDER: 'reminder' };
export const CalendarAccessLevel = { OWNER: 'owner' };
export const Availability = { FREE: 'free' };
export const AlarmMethod = { ALERT: 'alert' };

export const device = { isGranted: true, calendars: [], items: [] };
let idCount = 0;

function insertRecord(records, fields) {
  const id = String(++idCount);
  records.push(JSON.parse(JSON.stringify({ ...fields, id })));
  return id;
}

const findCalendar = (calendarId) => device.calendars.find(({ id }) => id === calendarId);

export const requestRemindersPermissionsAsync = async () => ({ granted: device.isGranted });
export const getCalendarsAsync = async () => device.calendars.map((calendar) => ({ ...calendar }));
export const createCalendarAsync = async (fields) => insertRecord(device.calendars, fields);
export const updateCalendarAsync = async (id, fields) => Object.assign(findCalendar(id), fields).id;
export const createReminderAsync = async (calendarId, fields) =>
  insertRecord(device.items, { ...fields, calendarId });
export const getRemindersAsync = async ([id]) =>
  device.items.filter(({ calendarId }) => calendarId === id);
export const getEventsAsync = async ([id]) =>
  findCalendar(id).isVisible ? getRemindersAsync([id]) : [];

export async function deleteReminderAsync(itemId) {
  device.items = device.items.filter(({ id }) => id !== itemId);
}

export {
  createReminderAsync as createEventAsync,
  deleteReminderAsync as deleteEventAsync,
  requestRemindersPermissionsAsync as requestCalendarPermissionsAsync,
};
