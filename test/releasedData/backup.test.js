import { planFile } from '../support/imports.js';
import BACKUP from './format1/backup.json';

let plan;

beforeAll(async () => {
  const people = [{ name: 'Ben Okafor', memberId: 'ben' }];
  plan = await planFile(JSON.stringify(BACKUP), { people, canLink: true });
});

test('every project is imported with its tasks in order', () => {
  const titles = ['Write the brief', 'Submit the listing', 'Review the week', 'Book the venue'];

  expect(plan.projects).toMatchObject([
    { name: 'Home', tasks: [{ title: 'Renew the domain' }] },
    { name: 'Launch', quadrantNames: { 1: 'Now' }, tasks: titles.map((title) => ({ title })) },
  ]);
});

test.each([
  {
    title: 'Write the brief',
    notes: '**Łódź** office, 报告 🎯',
    quadrant: 1,
    status: 'in_progress',
    ownerId: 'ben',
    startDate: '2099-03-02',
    dueDay: '2099-03-10',
    createdAt: 1799421197340,
    tags: ['legal'],
    checklist: {
      item0: { text: 'Check the figures', done: true },
      item1: { text: 'Approve the photo', done: false },
    },
    comments: [{ authorName: 'Ben Okafor', body: '@Ana Diaz the draft is ready' }],
  },
  { title: 'Submit the listing', status: 'done', completedAt: 1799421198545 },
  {
    title: 'Review the week',
    deadline: Date.parse('2099-03-06T16:00Z'),
    repeat: { unit: 'week', interval: 1, from: 'deadline', weekdays: [5] },
  },
  { title: 'Book the venue', blockerIndexes: [0] },
])('"$title" is imported whole', (expectedTask) => {
  expect(plan.tasks.find(({ title }) => title === expectedTask.title)).toMatchObject(expectedTask);
});
