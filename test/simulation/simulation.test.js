import { runScenario } from './runScenario.js';

const RUN_COUNT = 200;
const outcomes = [];

const listViolations = (kind) =>
  outcomes.flatMap(({ seed, violations }) =>
    violations[kind].map((text) => `seed ${seed}: ${text}`)
  );

beforeAll(async () => {
  for (let seed = 1; seed <= RUN_COUNT; seed++)
    outcomes.push({ seed, ...(await runScenario(seed)) });
}, 300_000);

test('the scenarios save many edits', () => {
  const editCount = outcomes.reduce((sum, outcome) => sum + outcome.editCount, 0);
  expect(editCount).toBeGreaterThan(RUN_COUNT * 10);
});

test('every device converges on the server state', () => {
  expect(listViolations('diverged')).toEqual([]);
});

test('every saved edit takes effect or is listed as refused', () => {
  expect(listViolations('lost')).toEqual([]);
});

test('no edit takes effect twice', () => {
  expect(listViolations('repeated')).toEqual([]);
});

test('no device stores a row that its user cannot read', () => {
  expect(listViolations('leaked')).toEqual([]);
});

test('every queue drains', () => {
  expect(listViolations('stalled')).toEqual([]);
});
