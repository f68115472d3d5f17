// The package's newer API throws in Expo Go.
import * as Calendar from 'expo-calendar/legacy';

const LIST_TITLE = 'Fourmost';

/** The Fourmost list in Reminders. */
export const iosReminderList = {
  requestPermission: () => Calendar.requestRemindersPermissionsAsync(),

  async findList() {
    const lists = await Calendar.getCalendarsAsync(Calendar.EntityTypes.REMINDER);
    return lists.find(({ title }) => title === LIST_TITLE);
  },

  createList: (color) =>
    Calendar.createCalendarAsync({
      title: LIST_TITLE,
      color,
      entityType: Calendar.EntityTypes.REMINDER,
    }),

  async readEntries(list) {
    const reminders = await Calendar.getRemindersAsync([list.id], null, null, null);
    return reminders.map(({ id, title, notes, dueDate, alarms }) => ({
      id,
      title: title ?? '',
      notes: notes ?? '',
      dueAt: Date.parse(dueDate),
      alarmAt: Date.parse(alarms?.[0]?.absoluteDate),
    }));
  },

  addEntry: (listId, { title, notes, url, dueDay, dueAt, alarmAt }) =>
    Calendar.createReminderAsync(listId, {
      title,
      notes,
      url,
      allDay: Boolean(dueDay),
      // EventKit refuses a due date without a start date.
      startDate: new Date(dueAt),
      dueDate: new Date(dueAt),
      alarms: [{ absoluteDate: new Date(alarmAt).toISOString() }],
    }),

  removeEntry: (entryId) => Calendar.deleteReminderAsync(entryId),
};
