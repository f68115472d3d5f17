// Client links show notes and comments, so the people whom an import names there have no address.
import { buildRows } from '../../domain/import/buildRows.js';
import { NOW, planFile, planFirstTask } from '../support/imports.js';

const TODOIST_FILE = 'TYPE,CONTENT,AUTHOR\ntask,Plan,kim@example.org\nnote,Agreed,lee@example.org';

const buildCalendar = (property) =>
  `BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:Plan\n${property}\nEND:VTODO\nEND:VCALENDAR`;

test.each([
  ['Title,Owner\nPlan,kim@example.org', '- Assigned to: kim'],
  ['Title,Owner Email\nPlan,kim@example.org', '- Assigned to: kim'],
  ['Title,Owner,Owner Email\nPlan,Kim Lee,kim@example.org', '- Assigned to: Kim Lee'],
  [TODOIST_FILE, '- Created by: kim'],
])('%j has the notes %j', async (text, expectedNotes) => {
  expect((await planFirstTask(text)).notes).toBe(expectedNotes);
});

test.each([
  ['ORGANIZER;CN=Kim Lee:mailto:kim@example.org', '- Organizer: Kim Lee'],
  [
    'ATTENDEE:mailto:kim@example.org\nATTENDEE:MAILTO:lee@example.org',
    '- Attendee: lee\n- Assigned to: kim',
  ],
])('a to-do with %j has the notes %j', async (property, expectedNotes) => {
  expect((await planFirstTask(buildCalendar(property))).notes).toBe(expectedNotes);
});

test('a comment names its author without an address', async () => {
  const { projects } = await planFile(TODOIST_FILE);
  const context = { project: { id: 'launch', members: {} }, user: { id: 'ana' }, now: NOW };
  expect(buildRows(projects[0], context)[0].comments).toMatchObject([{ body: 'lee: Agreed' }]);
});
