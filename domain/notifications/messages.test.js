import { describeTaskEvent } from './messages.js';

const project = { name: 'Launch', members: { ana: { displayName: 'Ana' } } };
const TASK = { title: 'Book the room', dueDay: null, deadline: Date.parse('2027-05-04T18:00Z') };
const ASSIGNED = { type: 'assigned', actorId: 'ana' };

test('names the actor, the task, the project and the deadline in the recipient’s zone', () => {
  expect(describeTaskEvent(ASSIGNED, { task: TASK, project, timeZone: 'Asia/Singapore' })).toEqual({
    title: 'Ana assigned you “Book the room”',
    body: 'Launch · Due Wed 5 May, 02:00',
  });
});

test('shows a day deadline as the same day in every zone', () => {
  const task = { ...TASK, dueDay: '2027-03-10' };
  const { body } = describeTaskEvent(ASSIGNED, { task, project, timeZone: 'America/New_York' });
  expect(body).toBe('Launch · Due Wed 10 Mar');
});

test('formats the deadline for the recipient’s region', () => {
  const context = { task: TASK, project, timeZone: 'America/New_York', region: 'US' };
  expect(describeTaskEvent(ASSIGNED, context).body).toMatch(/^Launch · Due Tue, May 4, 2:00\sPM$/);
});

test('truncates a long comment between code points', () => {
  const event = { type: 'comment', actorId: 'ana', comment: { body: '😀'.repeat(200) } };
  const task = { ...TASK, deadline: null };
  const { body } = describeTaskEvent(event, { task, project, timeZone: 'UTC' });
  expect(body).toBe(`${'😀'.repeat(140)}…\nLaunch`);
});
