import { diffTask } from './diffTask.js';
import { BURST_GAP_MS, buildRestoreFields, collapseBursts } from './revisions.js';

const item = { text: 'Figures', done: false, position: 1 };
const firstVersion = {
  title: 'Draft',
  projectId: 'launch',
  quadrant: 2,
  notes: '',
  position: 1,
  dueDay: '2027-03-10',
  deadline: 1000,
  tags: ['press'],
  checklist: { a: item },
};

/** Applies `edits` to the first version in order, and returns the revisions newest first. */
function buildRevisions(edits) {
  let task = firstVersion;
  const revisions = edits.map(({ changedBy = 'kim', changedAt = 0, ...fields }, index) => {
    const before = task;
    task = { ...task, ...fields };
    return { version: index + 2, changedBy, changedAt, diff: diffTask(before, task) };
  });
  return revisions.reverse();
}

describe('diffTask', () => {
  test.each([
    ['a new position', { position: 7 }],
    ['a reordered checklist item', { checklist: { a: { ...item, position: 7 } } }],
    ['the same due day ending at another instant', { deadline: 2000 }],
  ])('ignores %s', (_name, fields) => {
    expect(diffTask(firstVersion, { ...firstVersion, ...fields })).toEqual({});
  });

  test('records only the checklist items that changed', () => {
    const after = { ...firstVersion, checklist: { a: item, b: item } };
    expect(diffTask(firstVersion, after)).toEqual({
      checklist: { from: { b: null }, to: { b: item } },
    });
  });
});

describe('collapseBursts', () => {
  test('shows continuous typing as one entry', () => {
    const revisions = buildRevisions([{ notes: 'a' }, { notes: 'ab' }, { notes: 'abc' }]);
    expect(collapseBursts(revisions)).toMatchObject([
      { version: 4, diff: { notes: { from: '', to: 'abc' } } },
    ]);
  });

  test.each([
    ['another author', { notes: 'ab', changedBy: 'lee' }],
    ['a long pause', { notes: 'ab', changedAt: BURST_GAP_MS + 1 }],
    ['another field', { title: 'Final' }],
  ])('starts a new entry for %s', (_name, edit) => {
    expect(collapseBursts(buildRevisions([{ notes: 'a' }, edit]))).toHaveLength(2);
  });

  test('omits typing that ends where it began', () => {
    expect(collapseBursts(buildRevisions([{ notes: 'a' }, { notes: '' }]))).toEqual([]);
  });
});

describe('buildRestoreFields', () => {
  test('undoes only the later revisions', () => {
    const revisions = buildRevisions([{ title: 'B', quadrant: 1 }, { title: 'C' }, { title: 'D' }]);
    expect(buildRestoreFields(revisions, 2)).toEqual({ title: 'B' });
  });

  test.each([
    ['a due day', { dueDay: null, deadline: 5000 }, { dueDay: '2027-03-10' }],
    ['tags', { tags: ['legal'] }, { tags: { press: true, legal: false } }],
    ['checklist items', { checklist: { b: item } }, { checklist: { a: item, b: null } }],
    ['nothing for a move', { projectId: 'hiring' }, {}],
  ])('restores %s', (_name, edit, expectedFields) => {
    expect(buildRestoreFields(buildRevisions([edit]), 1)).toEqual(expectedFields);
  });
});
