import { listChanges } from './listChanges.js';

test('lists each added and removed tag', () => {
  expect(listChanges({ tags: { from: ['a', 'b'], to: ['b', 'c'] } })).toEqual([
    { field: 'tags', kind: 'cleared', from: 'a' },
    { field: 'tags', kind: 'set', to: 'c' },
  ]);
});

test('lists both changes of a checklist item that was renamed and checked', () => {
  const checklist = {
    from: { a: { text: 'A', done: false } },
    to: { a: { text: 'B', done: true } },
  };
  expect(listChanges({ checklist }).map((change) => change.kind)).toEqual(['changed', 'checked']);
});

test.each([
  ['set', { deleted: { from: false, to: true } }],
  ['cleared', { ownerId: { from: 'kim', to: null } }],
  ['changed', { status: { from: 'done', to: 'open' } }],
  ['completed', { status: { from: 'open', to: 'done' } }],
])('gives the kind %s for %j', (kind, diff) => {
  expect(listChanges(diff)).toMatchObject([{ kind }]);
});
