// Dates are offsets in days from the day of seeding. `assignee` and `author` are keys of the
// seeded users.

const LAUNCH_TASKS = [
  {
    quadrant: 1,
    title: 'Fix checkout error on Safari',
    assignee: 'editor',
    startIn: -3,
    dueIn: -1,
    tags: ['web'],
  },
  {
    quadrant: 1,
    title: 'Sign off press release',
    assignee: 'owner',
    dueIn: 0,
    dueTime: '17:00',
    status: 'in_progress',
    notes: 'Legal has cleared the quote. **Embargo lifts on launch day at 09:00.**',
    checklist: {
      figures: { text: 'Check the figures', done: true, position: 1 },
      photo: { text: 'Approve the photo', done: false, position: 2 },
    },
    comments: [
      { author: 'editor', body: 'The new draft has the shorter headline.' },
      { author: 'owner', body: 'Reading it now.' },
    ],
  },
  { quadrant: 1, title: 'Submit store listing', assignee: 'designer', startIn: -2, dueIn: 1 },
  { quadrant: 2, title: 'Plan onboarding interviews', assignee: 'owner', startIn: 2, dueIn: 6 },
  { quadrant: 2, title: 'Write pricing page', assignee: 'editor', startIn: 4, dueIn: 11 },
  { quadrant: 2, title: 'Draft next roadmap', assignee: 'designer', startIn: 12, dueIn: 22 },
  { quadrant: 2, title: 'Review accessibility', tags: ['web'] },
  { quadrant: 3, title: 'Book the demo room', assignee: 'designer', dueIn: 0, dueTime: '12:00' },
  { quadrant: 3, title: 'Answer the vendor survey', assignee: 'owner', author: 'editor', dueIn: 3 },
  { quadrant: 4, title: 'Tidy the shared drive' },
  { quadrant: 4, title: 'Try new slide template' },
  { quadrant: 4, title: 'Order stickers' },
  { quadrant: 1, title: 'Renew the TLS certificate', assignee: 'editor', doneIn: -1 },
  { quadrant: 2, title: 'Agree the launch date', assignee: 'owner', doneIn: -1 },
  { quadrant: 2, title: 'Design store screenshots', assignee: 'designer', doneIn: -2 },
  { quadrant: 3, title: 'Send the beta reminder', assignee: 'editor', doneIn: -3 },
  { quadrant: 2, title: 'Choose the launch message', assignee: 'owner', doneIn: -8 },
  { quadrant: 1, title: 'Fix the sign-up email', assignee: 'editor', doneIn: -10 },
  { quadrant: 2, title: 'Test the prototype', assignee: 'designer', doneIn: -16 },
];

const HIRING_TASKS = [
  { quadrant: 1, title: 'Make the support lead an offer', assignee: 'owner', dueIn: 1 },
  { quadrant: 2, title: 'Write the engineer job post', assignee: 'editor', startIn: 0, dueIn: 5 },
  { quadrant: 2, title: 'Prepare interview questions', assignee: 'owner', startIn: 5, dueIn: 9 },
  { quadrant: 2, title: 'Plan the first week for new hires', assignee: 'owner' },
  { quadrant: 3, title: 'Schedule reference calls', assignee: 'editor', dueIn: 2 },
  { quadrant: 3, title: 'Order two laptops', assignee: 'designer', dueIn: 8 },
  { quadrant: 2, title: 'Agree salary bands', assignee: 'owner', doneIn: -4 },
];

const PERSONAL_TASKS = [
  { quadrant: 1, title: 'Renew passport', assignee: 'owner', dueIn: -2 },
  { quadrant: 2, title: 'Book a dentist appointment', assignee: 'owner', dueIn: 13 },
  { quadrant: 2, title: 'Plan the family trip', assignee: 'owner' },
  { quadrant: 3, title: 'Return the parcel', assignee: 'owner', dueIn: 0 },
  { quadrant: 4, title: 'Sort old photos', assignee: 'owner' },
  { quadrant: 3, title: 'Pay the electricity bill', assignee: 'owner', dueIn: 0, doneIn: 0 },
];

export const DEMO_PROJECTS = [
  { name: 'Launch', editors: ['editor', 'designer'], viewers: ['viewer'], tasks: LAUNCH_TASKS },
  { name: 'Hiring', editors: ['editor', 'designer'], viewers: [], tasks: HIRING_TASKS },
  { name: 'Personal', editors: [], viewers: [], tasks: PERSONAL_TASKS },
];
