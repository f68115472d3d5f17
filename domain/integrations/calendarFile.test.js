import ICAL from 'ical.js';

import { toInstant } from '../days.js';
import { formatCalendarFile } from './calendarFile.js';

const TASK = {
  id: 't1',
  projectId: 'p1',
  title: 'Ship',
  version: 3,
  updatedAt: 0,
  dueDay: null,
  deadline: 0,
};

function formatFeed(fields, name = 'Launch') {
  const projects = [{ id: 'p1', name: 'Launch' }];
  return formatCalendarFile({
    name,
    tasks: [{ ...TASK, ...fields }],
    projects,
    appUrl: 'https://app.test',
  });
}

const parseEvents = (text) => ICAL.Component.fromString(text).getAllSubcomponents('vevent');
const parseProperty = (fields, name) =>
  parseEvents(formatFeed(fields))[0].getFirstPropertyValue(name);

describe('formatCalendarFile', () => {
  test('writes a day deadline as an all-day event that ends the next day', () => {
    expect(parseProperty({ dueDay: '2027-01-31' }, 'dtstart').toICALString()).toBe('20270131');
    expect(parseProperty({ dueDay: '2027-01-31' }, 'dtend').toICALString()).toBe('20270201');
  });

  test('writes a timed deadline in UTC', () => {
    const deadline = toInstant('2027-07-01', '10:00', 'Europe/Paris');
    expect(parseProperty({ deadline }, 'dtstart').toICALString()).toBe('20270701T080000Z');
  });

  test('keeps the UID when the task changes', () => {
    expect(parseProperty({ title: 'Renamed', version: 4 }, 'uid')).toBe(parseProperty({}, 'uid'));
  });

  test('links back to the task', () => {
    expect(parseProperty({}, 'url')).toBe('https://app.test/tasks/t1');
  });

  test('round-trips a long title with separators, line breaks and emoji', () => {
    const title = `a;b,c\\d\nEND:VEVENT ${'🎉ż'.repeat(50)}`;
    expect(parseProperty({ title }, 'summary')).toBe(title);
  });

  test.each(['a', '🎉'])('keeps lines of "%s" within 75 octets', (character) => {
    const lines = formatFeed({ title: character.repeat(100) }).split('\r\n');
    const octetCounts = lines.map((line) => new TextEncoder().encode(line).length);
    expect(Math.max(...octetCounts)).toBeLessThanOrEqual(75);
  });

  test('lets no calendar name add a component', () => {
    expect(parseEvents(formatFeed({}, 'x\r\nBEGIN:VEVENT\r\nEND:VEVENT'))).toHaveLength(1);
  });
});
