import { listChecklistItems } from '../../domain/tasks/checklist.js';
import { planFile, planFirstTask, readFixture } from '../support/imports.js';

async function findTask(fileName, title, options) {
  const { tasks } = await planFile(readFixture(fileName), options);
  return tasks.find((task) => task.title === title);
}

const wrapTodo = (properties, preamble = '') =>
  `BEGIN:VCALENDAR\n${preamble}BEGIN:VTODO\nSUMMARY:Plan\n${properties}\nEND:VTODO\nEND:VCALENDAR`;

test.each([
  ['todoist.csv', 'todoist', { Launch: 4 }],
  ['ticktick.csv', 'ticktick', { Work: 1, Home: 2 }],
  ['asana.csv', 'asana', { Hiring: 2 }],
  ['trello.json', 'trello', { Website: 3 }],
  ['tasks.ics', 'icalendar', { Studio: 3 }],
  ['spreadsheet.csv', 'spreadsheet', { Launch: 3 }],
])('%s is recognised as %s, with task counts %j', async (fileName, format, expectedCounts) => {
  const { source, projects } = await planFile(readFixture(fileName));
  expect(source.format).toBe(format);
  expect(projects.map(({ name, tasks }) => [name, tasks.length])).toEqual(
    Object.entries(expectedCounts)
  );
});

test.each([
  ['todoist.csv', 'Book the café', { quadrant: 1, dueDay: '2027-03-25', tags: ['venue'] }],
  ['todoist.csv', 'Book the café', { comments: [{ body: 'Ask about the terrace' }] }],
  ['todoist.csv', 'Review the week', { repeat: { unit: 'week', weekdays: [5] } }],
  ['todoist.csv', 'Review the week', { deadline: Date.parse('2027-01-08T17:00Z') }],
  ['todoist.csv', 'File the report', { startDate: '2027-03-04', dueDay: '2027-03-18' }],
  ['todoist.csv', 'Renew the lease', { quadrant: 2, deadline: Date.parse('2027-05-02T07:35Z') }],
  ['ticktick.csv', 'Prepare the soirée', { quadrant: 1, dueDay: '2027-03-29' }],
  ['ticktick.csv', 'Prepare the soirée', { status: 'open', completedAt: null }],
  ['ticktick.csv', 'Water the plants', { quadrant: 4, repeat: { interval: 2, weekdays: [1, 4] } }],
  ['ticktick.csv', 'Pay the rent', { quadrant: 3, status: 'done', dueDay: '2026-12-15' }],
  ['asana.csv', 'Hire a designer', { quadrant: 1, status: 'open', startDate: '2027-02-01' }],
  ['asana.csv', 'Hire a designer', { notes: expect.stringContaining('Status: On track') }],
  [
    'asana.csv',
    'Post the advert',
    { status: 'done', completedAt: Date.parse('2026-12-04T12:00Z') },
  ],
  ['trello.json', 'Draw the façade', { quadrant: 1, tags: ['Urgent', 'green'] }],
  ['trello.json', 'Draw the façade', { comments: [{ authorName: 'Ben Okafor' }] }],
  ['trello.json', 'Buy the domain', { status: 'done' }],
  ['trello.json', 'Try a carousel', { status: 'done', notes: '- List: Doing\n- Archived: yes' }],
  ['tasks.ics', 'File the café’s taxes', { quadrant: 1, dueDay: '2027-02-01' }],
  ['tasks.ics', 'File the café’s taxes', { tags: ['money', 'admin'] }],
  ['spreadsheet.csv', 'Order the crème brûlée', { quadrant: 1, status: 'in_progress' }],
  ['spreadsheet.csv', 'Tidy the store', { quadrant: 4, notes: 'Costs €20\n\n- Room: Cellar' }],
])('%s: "%s" has %j', async (fileName, title, expectedFields) => {
  expect(await findTask(fileName, title)).toMatchObject(expectedFields);
});

test.each([
  ['todoist.csv', 'Book the café', { 'Compare prices': false }],
  ['ticktick.csv', 'Prepare the soirée', { 'Print the badges': true }],
  ['ticktick.csv', 'Water the plants', { Balcony: false, Kitchen: true }],
  ['asana.csv', 'Hire a designer', { 'Proofread the résumé': false }],
  ['trello.json', 'Draw the façade', { Sketch: true, Ink: false }],
  ['tasks.ics', 'File the café’s taxes', { 'Find the receipts': false }],
])('%s: "%s" has the checklist %j', async (fileName, title, expectedItems) => {
  const items = listChecklistItems(await findTask(fileName, title));
  expect(items.map(({ text, done }) => [text, done])).toEqual(Object.entries(expectedItems));
});

test('a TickTick all-day date is the same day for an importer in Los Angeles', async () => {
  const task = await findTask('ticktick.csv', 'Pay the rent', { timeZone: 'America/Los_Angeles' });
  expect(task.dueDay).toBe('2026-12-15');
});

test('a Todoist repeat in another language is kept in the notes, not read as a date', async () => {
  const task = await planFirstTask('TYPE,CONTENT,DATE,DATE_LANG\ntask,Plan,jeden Montag,de');
  expect(task).toMatchObject({ dueDay: null, notes: '- Date: jeden Montag' });
});

test('an iCalendar series continues after its finished occurrence', async () => {
  const { tasks } = await planFile(readFixture('tasks.ics'));
  expect(tasks.slice(1)).toMatchObject([
    { status: 'open', deadline: Date.parse('2027-01-05T23:00Z'), repeat: { unit: 'day' } },
    { status: 'done', deadline: Date.parse('2027-01-04T23:00Z'), repeat: null },
  ]);
});

test('an iCalendar zone that only the file defines is applied', async () => {
  const zone = [
    'BEGIN:VTIMEZONE',
    'TZID:India Standard Time',
    'BEGIN:STANDARD',
    'DTSTART:16010101T000000',
    'TZOFFSETFROM:+0530',
    'TZOFFSETTO:+0530',
    'END:STANDARD',
    'END:VTIMEZONE\n',
  ].join('\n');
  const task = await planFirstTask(wrapTodo('DUE;TZID=India Standard Time:20270201T090000', zone));
  expect(task.deadline).toBe(Date.parse('2027-02-01T03:30Z'));
});

test.each(['FREQ=MONTHLY;BYDAY=2TU', 'FREQ=DAILY;COUNT=3', 'FREQ=HOURLY'])(
  'the rule %s is kept in the notes, not approximated',
  async (rule) => {
    const task = await planFirstTask(wrapTodo(`RRULE:${rule}`));
    expect(task).toMatchObject({ repeat: null, notes: `- Repeat: RRULE:${rule}` });
  }
);
