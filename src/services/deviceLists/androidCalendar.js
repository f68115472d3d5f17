// The package's newer API throws in Expo Go.
import * as Calendar from 'expo-calendar/legacy';

import { DAY_MS, getDayStart, MINUTE_MS } from '../../../domain/days';
import { DEVICE_ENTRY_HORIZON_MS } from '../../../domain/integrations/deviceEntries';
import { getDeviceCalendarSettings } from '../deviceCalendarSettings';

const CALENDAR_NAME = 'Fourmost';

// Android stores an all-day event at UTC midnight, but counts its alarm from local midnight.
function toEntry({ id, title, notes, allDay, startDate, alarms }) {
  const dueAt = allDay
    ? getDayStart(startDate.slice(0, 10), getDeviceCalendarSettings().timezone)
    : Date.parse(startDate);
  const alarmAt = dueAt + alarms?.[0]?.relativeOffset * MINUTE_MS;
  return { id, title: title ?? '', notes: notes ?? '', dueAt, alarmAt };
}

function getEventTimes({ dueDay, dueAt }) {
  if (!dueDay) return { allDay: false, startDate: new Date(dueAt), endDate: new Date(dueAt) };
  const endDate = new Date(Date.parse(dueDay) + DAY_MS);
  return {
    allDay: true,
    startDate: new Date(dueDay),
    endDate,
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

/** The Fourmost calendar, in a local account of its own. */
export const androidCalendar = {
  requestPermission: () => Calendar.requestCalendarPermissionsAsync(),

  async findList() {
    const calendars = await Calendar.getCalendarsAsync();
    return calendars.find(
      ({ name, source }) => name === CALENDAR_NAME && source.name === CALENDAR_NAME
    );
  },

  createList: (color) =>
    Calendar.createCalendarAsync({
      color,
      name: CALENDAR_NAME,
      title: CALENDAR_NAME,
      ownerAccount: CALENDAR_NAME,
      source: { name: CALENDAR_NAME, isLocalAccount: true },
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    }),

  async readEntries({ id, isVisible }) {
    // getEventsAsync skips a hidden calendar, so its entries would be added again on every sync.
    if (!isVisible) await Calendar.updateCalendarAsync(id, { isVisible: true });
    try {
      const endDate = new Date(Date.now() + 2 * DEVICE_ENTRY_HORIZON_MS);
      return (await Calendar.getEventsAsync([id], new Date(0), endDate)).map(toEntry);
    } finally {
      if (!isVisible) await Calendar.updateCalendarAsync(id, { isVisible: false });
    }
  },

  addEntry: (calendarId, entry) =>
    Calendar.createEventAsync(calendarId, {
      ...getEventTimes(entry),
      title: entry.title,
      notes: entry.notes,
      availability: Calendar.Availability.FREE,
      alarms: [
        {
          relativeOffset: (entry.alarmAt - entry.dueAt) / MINUTE_MS,
          method: Calendar.AlarmMethod.ALERT,
        },
      ],
    }),

  removeEntry: (entryId) => Calendar.deleteEventAsync(entryId),
};
