import { applyServerChange } from '../../functions/core/changes.js';
import { createHistoryFeature } from '../../functions/history/index.js';
import {
  createProject,
  createTask,
  createUser,
  db,
  readRow,
  readRows,
  waitForDocument,
} from '../support/fixtures.js';

const { onTaskWritten } = createHistoryFeature();

let editor;
let project;
let before;

beforeAll(async () => {
  editor = await createUser();
  project = await createProject(await createUser(), { editors: [editor] });
});

beforeEach(async () => {
  const { id } = await createTask(project, { title: 'Draft' });
  before = await readRow(`tasks/${id}`);
});

const readRevisions = () => readRows(db.collection(`tasks/${before.id}/revisions`));
const deliverWrite = (fields) =>
  onTaskWritten({ before, after: { ...before, version: 2, ...fields } });

test('records who changed what, on the free plan too', async () => {
  const change = {
    entity: 'task',
    entityId: before.id,
    kind: 'update',
    payload: { title: 'Final' },
  };
  await applyServerChange(change, { userId: editor.id, now: Date.now() });
  expect(await waitForDocument(`tasks/${before.id}/revisions/2`)).toMatchObject({
    changedBy: editor.id,
    diff: { title: { from: 'Draft', to: 'Final' } },
  });
});

test('records a redelivered write once', async () => {
  await deliverWrite({ title: 'Final' });
  await deliverWrite({ title: 'Final' });
  expect(await readRevisions()).toHaveLength(1);
});

test('records nothing for reordering', async () => {
  await deliverWrite({ position: 5 });
  expect(await readRevisions()).toEqual([]);
});

test('leaves no revision for a task that no longer exists', async () => {
  await db.doc(`tasks/${before.id}`).delete();
  await deliverWrite({ title: 'Final' });
  expect(await readRevisions()).toEqual([]);
});
