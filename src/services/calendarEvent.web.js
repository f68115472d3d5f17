import { saveTextFile } from './textFile';

/** Downloads the event as an iCalendar file. `start` and `end` are instants. */
export async function addCalendarEvent({ id, title, description, location, start, end }) {
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar();
  calendar.createEvent({
    id,
    summary: title,
    description,
    location: location || null,
    start: new Date(start),
    end: new Date(end),
  });
  await saveTextFile({
    fileName: `${title}.ics`,
    mimeType: 'text/calendar',
    text: calendar.toString(),
  });
}
