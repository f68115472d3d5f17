import { isBlocking, wouldCreateCycle } from './dependencies.js';

const createReader = (graph) => async (ids) => ids.flatMap((id) => graph[id] ?? []);

describe('wouldCreateCycle', () => {
  test.each([
    ['a task that waits on itself', 'a', {}, true],
    ['a direct cycle', 'b', { b: ['a'] }, true],
    ['a cycle through other tasks', 'b', { b: ['x', 'c'], c: ['d'], d: ['a'] }, true],
    ['two paths to one blocker', 'b', { a: ['d'], b: ['c', 'd'], c: ['d'] }, false],
  ])('%s', async (_name, blockerId, graph, expected) => {
    expect(await wouldCreateCycle('a', blockerId, createReader(graph))).toBe(expected);
  });
});

describe('isBlocking', () => {
  const task = { projectId: 'launch' };
  const blocker = { projectId: 'launch', status: 'open', deletedAt: null };

  test('an open task of the same project blocks', () => {
    expect(isBlocking(task, blocker)).toBe(true);
  });

  test.each([
    ['done', { ...blocker, status: 'done' }],
    ['deleted', { ...blocker, deletedAt: 1 }],
    ['moved', { ...blocker, projectId: 'hiring' }],
    ['purged', undefined],
  ])('a %s task does not block', (_name, other) => {
    expect(isBlocking(task, other)).toBe(false);
  });
});
