import fc from 'fast-check';

import { createLiveCounts, createLiveList } from './liveQueries';
import { createTables } from './tables';

const isOdd = (row) => row.value % 2 === 1;
const compareValues = (a, b) => a.value - b.value;
const updatesArbitrary = fc.array(
  fc.record({ id: fc.constantFrom(...'abcdefgh'), value: fc.option(fc.nat(5)) }),
  { maxLength: 40 }
);

function applyUpdates(tables, updates) {
  for (const row of updates)
    tables.update('task', [[row.id, row.value === null ? undefined : row]]);
}

function startQuery(query) {
  query.subscribe(() => {});
  query.getSnapshot();
  return query;
}

test('a patched list equals one built afresh', () => {
  const property = fc.property(updatesArbitrary, (updates) => {
    const tables = createTables();
    const list = startQuery(createLiveList(tables, 'task', isOdd, compareValues));
    applyUpdates(tables, updates);

    expect(list.getSnapshot()).toEqual(
      createLiveList(tables, 'task', isOdd, compareValues).getSnapshot()
    );
  });
  fc.assert(property, { seed: 1 });
});

test('patched counts equal a count of the rows', () => {
  const property = fc.property(updatesArbitrary, (updates) => {
    const tables = createTables();
    const counts = startQuery(createLiveCounts(tables, 'task', (row) => isOdd(row) && 'odd'));
    applyUpdates(tables, updates);

    expect(counts.getSnapshot().odd ?? 0).toBe(tables.getRows('task').filter(isOdd).length);
  });
  fc.assert(property, { seed: 1 });
});

test('a list keeps its identity when a row outside it changes', () => {
  const tables = createTables();
  applyUpdates(tables, [{ id: 'a', value: 1 }]);
  const list = startQuery(createLiveList(tables, 'task', isOdd, compareValues));
  const rowsBefore = list.getSnapshot();
  applyUpdates(tables, [{ id: 'b', value: 2 }]);

  expect(list.getSnapshot()).toBe(rowsBefore);
});

test('one update calls the filter once, whatever the number of rows', () => {
  const tables = createTables();
  applyUpdates(
    tables,
    Array.from({ length: 1000 }, (_, value) => ({ id: `row${value}`, value }))
  );
  const filter = jest.fn(isOdd);
  const list = startQuery(createLiveList(tables, 'task', filter, compareValues));
  filter.mockClear();
  applyUpdates(tables, [{ id: 'row1', value: 3 }]);
  list.getSnapshot();

  expect(filter).toHaveBeenCalledTimes(1);
});
