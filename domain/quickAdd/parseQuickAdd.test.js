import { parseQuickAdd } from './parseQuickAdd.js';

// Thursday 7 January 2027, 10:00 in Berlin.
const NOW = Date.parse('2027-01-07T09:00Z');
const MEMBERS = [
  { id: 'kim', displayName: 'Kim Lee' },
  { id: 'sam-o', displayName: 'Sam Okafor' },
  { id: 'sam-r', displayName: 'Sam Reyes' },
  { id: 'zoe', displayName: 'Zoë Martin' },
];
const PROJECTS = [
  { id: 'launch', name: 'Launch' },
  { id: 'website', name: 'Website redesign' },
  { id: 'meetings', name: '1:1 meetings' },
  {
    id: 'hiring',
    name: 'Hiring',
    overLimitIds: ['vic'],
    members: {
      ana: { role: 'editor', displayName: 'Ana Silva' },
      vic: { role: 'editor', displayName: 'Vic Hale' },
    },
  },
];

const parseText = (text, options) =>
  parseQuickAdd(text, {
    now: NOW,
    timeZone: 'Europe/Berlin',
    members: MEMBERS,
    projects: PROJECTS,
    userId: 'current-user',
    ...options,
  });

function parseWithDismissedToken(text, kind) {
  const { key } = parseText(text).tokens.find((token) => token.kind === kind);
  return parseText(text, { ignoredKeys: [key] });
}

test('reads every field of one line', () => {
  expect(parseText('Send the contract friday 3pm @kim #legal +launch !1 every week')).toMatchObject(
    {
      title: 'Send the contract',
      dueDay: null,
      deadline: Date.parse('2027-01-08T14:00Z'),
      ownerId: 'kim',
      tags: ['legal'],
      projectId: 'launch',
      quadrant: 1,
      repeat: { unit: 'week', interval: 1, from: 'deadline', timeZone: 'Europe/Berlin' },
    }
  );
});

test.each([
  'Marketing desk, 3rd aisle',
  'Get a second opinion',
  'SAT scores',
  'Work on SAT',
  'Write to kim@example.org',
  'Sit in the sun',
  'Call May',
  'Plan March campaign',
  'Prepare Monday meeting notes',
  "Read friday's report",
  'Type up the notes from Monday',
  'Plan Black Friday',
  'Watch Friday the 13th',
  'Review what broke last friday',
  'Summarise yesterday',
  'Book a table for friday',
  'Move the meeting to friday',
  'Cover the desk monday to friday',
  'Cover the desk monday 9am - friday 5pm',
  'Move the call from 2pm to 3pm',
  'Meet in room 4 - 3pm',
  'Run for 30 minutes',
  'Order 3/4 inch pipe',
  'Offer support 24/7',
  'Renew 3/4/2028',
  'Release 1.2.27',
  'Read John 3:16',
  'Set the thermostat at 20',
  'Do it now',
  'Read the Design Weekly',
  'Cut the cable in 2 m',
  'Open the capsule in 5000 years',
  'Deliver tomorrow at 12 Main Street',
  'Fix the lights on the 3rd floor',
  'Clean tmp',
  'Plan weekend',
  'Open https://example.org/2027-03-10/today#top',
  'Rename report-2027-03-10.pdf',
  'Fix bug #123',
  'Learn C# and C++',
  'Call +1 555 0100',
  'Ship it!1',
  'Ask @nobody',
  'Ask @sam',
  'Write the weekly report',
  'Switch billing to monthly',
  'Make every day count',
  'Buy everyday shoes',
  'Total the sales for each month',
  "Check every month's invoices",
  'Meet every 2nd tuesday',
  'Stretch every day until friday',
  'Water plants every 0 days',
  'tomorrow',
])('leaves "%s" whole', (text) => {
  expect(parseText(text)).toEqual({
    title: text,
    dueDay: null,
    deadline: null,
    repeat: null,
    ownerId: null,
    projectId: null,
    quadrant: null,
    tags: [],
    tokens: [],
  });
});

test.each(['each day', 'everyday', 'every morning'])('reads "%s" as a daily repeat', (phrase) => {
  expect(parseText(`Take pills ${phrase}`)).toMatchObject({
    title: 'Take pills',
    repeat: { unit: 'day', interval: 1 },
  });
});

describe('dismissing a token', () => {
  test('returns a date to the title', () => {
    const title = 'File receipts older than May 1';
    expect(parseWithDismissedToken(title, 'date')).toMatchObject({ title, dueDay: null });
  });

  test('does not read a dismissed repeat as a date', () => {
    const title = 'Report every friday';
    expect(parseWithDismissedToken(title, 'repeat')).toMatchObject({
      title,
      dueDay: null,
      repeat: null,
    });
  });

  test('keeps the other tokens', () => {
    expect(parseWithDismissedToken('Send friday @kim', 'owner')).toMatchObject({
      title: 'Send @kim',
      dueDay: '2027-01-08',
      ownerId: null,
    });
  });
});

describe('owners', () => {
  test.each([
    ['@kim', 'kim'],
    ['@Lee', 'kim'],
    ['@kl', 'kim'],
    ['@Sam Reyes', 'sam-r'],
    ['@samo', 'sam-o'],
    ['@zoe', 'zoe'],
    ['@me', 'current-user'],
  ])('reads %s', (phrase, ownerId) => {
    expect(parseText(`Review ${phrase} draft`)).toMatchObject({ title: 'Review draft', ownerId });
  });

  test('looks among the members of the named project', () => {
    expect(parseText('Screen CVs @ana +hiring').ownerId).toBe('ana');
  });

  test.each(['@kim', '@vic'])('leaves %s, who cannot be assigned there, in the title', (name) => {
    expect(parseText(`Screen CVs ${name} +hiring`)).toMatchObject({
      title: `Screen CVs ${name}`,
      ownerId: null,
    });
  });
});

test.each(['+website', '+Website redesign', '+website-redesign', '+web'])('reads %s', (phrase) => {
  expect(parseText(`${phrase} Fix the footer`)).toMatchObject({
    title: 'Fix the footer',
    projectId: 'website',
  });
});

test('collects each tag once', () => {
  expect(parseText('Buy tea #home #покупки #home').tags).toEqual(['home', 'покупки']);
});
