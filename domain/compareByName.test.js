import { compareByName } from './compareByName.js';

test('numbers in names are ordered by value', () => {
  const projects = ['Sprint 10', 'Sprint 2', 'budget'].map((name) => ({ name }));

  const sortedNames = projects.sort(compareByName).map(({ name }) => name);

  expect(sortedNames).toEqual(['budget', 'Sprint 2', 'Sprint 10']);
});
