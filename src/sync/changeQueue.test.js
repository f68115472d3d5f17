import { createMemoryStore } from '../../test/support/sync/memoryStore';
import { openTabChannel } from '../services/tabChannel';
import { createChangeQueue } from './changeQueue';

const buildChange = (id) => ({
  id,
  entity: 'task',
  entityId: 'brief',
  payload: { title: id },
  createdAt: 1,
});
const listIds = (changes) => changes.map(({ id }) => id);

async function openQueue(storage) {
  const queue = createChangeQueue({
    storage,
    tabs: openTabChannel(),
    createId: () => 'device',
    freeSpace() {},
    onUpdate() {},
  });
  await queue.reload();
  return queue;
}

test('changes keep their order when storage accepts only the later one at first', async () => {
  const store = createMemoryStore({ values: new Map() });
  let isFull = true;
  async function setMany(entries) {
    await store.setMany(entries.filter(([, text]) => !isFull || !text.includes('earlier')));
    if (isFull) throw new Error('Storage is full');
  }
  const queue = await openQueue({ ...store, setMany });
  await queue.add(['earlier', 'later'].map(buildChange));
  isFull = false;
  await queue.save();

  expect(listIds(queue.getPending())).toEqual(['earlier', 'later']);
});

test('a backed-up change that another tab has sent is not queued again', async () => {
  const storage = createMemoryStore({ values: new Map() });
  const queue = await openQueue(storage);
  await queue.add([buildChange('sent')]);
  await queue.settle(queue.getPending(), [{}]);

  const reloadedQueue = await openQueue(storage);
  expect(listIds(reloadedQueue.omitStored(['sent', 'unsaved'].map(buildChange)))).toEqual([
    'unsaved',
  ]);
});
