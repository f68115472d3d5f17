import { resolveDraft } from './draft.js';

const createProject = (name, members) => ({
  id: name.toLowerCase(),
  name,
  members,
  overLimitIds: [],
});

const CONTEXT = {
  now: Date.parse('2027-01-07T09:00Z'),
  timeZone: 'UTC',
  projects: [
    createProject('Launch', { kim: { role: 'editor', displayName: 'Kim Lee' } }),
    createProject('Hiring', {}),
  ],
};

const resolveText = (text, choices) => resolveDraft({ text, choices, ignoredKeys: [] }, CONTEXT);

test('prefers typed fields to chosen ones', () => {
  const draft = resolveText('Call tomorrow !1', { quadrant: 3, dueDay: '2027-02-01' });
  expect(draft).toMatchObject({ quadrant: 1, dueDay: '2027-01-08' });
});

test('puts a typed time on the chosen day', () => {
  const draft = resolveText('Call 3pm', { dueDay: '2027-02-01' });
  expect(draft).toMatchObject({ dueDay: null, deadline: Date.parse('2027-02-01T15:00Z') });
});

test('starts a typed repeat from the chosen day', () => {
  expect(resolveText('Call every friday', { dueDay: '2027-02-01' }).dueDay).toBe('2027-02-05');
});

test('drops a chosen owner who is not in the typed project', () => {
  expect(resolveText('Call +hiring', { projectId: 'launch', ownerId: 'kim' }).ownerId).toBeNull();
});

test('completes the name being typed', () => {
  expect(resolveText('Call @k', { projectId: 'launch' }).completions).toEqual([
    { id: 'kim', name: 'Kim Lee', text: 'Call @Kim Lee ' },
  ]);
});
