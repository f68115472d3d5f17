import { createUploadQueue } from './uploadQueue';

const UPLOAD = { id: 'u1', taskId: 't1', fileName: 'a.pdf', sizeBytes: 3, createdAt: 1 };

function createMemoryStorage() {
  const records = new Map();
  const update = async (record) => records.set(record.id, record);
  return {
    add: update,
    update,
    list: async () => [...records.values()],
    withContentUri: async (id, callback) => callback(`file:///${id}`),
    remove: async (id) => records.delete(id),
  };
}

async function startQueue(storage = createMemoryStorage()) {
  const network = { isOnline: true };
  const fileStore = { upload: jest.fn(async () => {}) };
  const callOperation = jest.fn(async () => ({ storageKey: 'key', uploadUrl: 'url' }));
  const canSend = () => network.isOnline;
  const queue = createUploadQueue({ storage, fileStore, callOperation, canSend });
  await queue.start();
  const getOperations = () => callOperation.mock.calls.map(([name]) => name.split('.')[1]);
  const getUploads = () => queue.store.getState().uploads;
  return { queue, storage, network, fileStore, callOperation, getOperations, getUploads };
}

let context;

beforeEach(async () => {
  context = await startQueue();
  await context.queue.enqueue(UPLOAD, 'file:///picked');
});

test('reserves, uploads and confirms, then deletes the stored copy', async () => {
  await context.queue.drain();
  expect(context.getOperations()).toEqual(['reserve', 'confirm']);
  expect(await context.storage.list()).toEqual([]);
});

test('sends nothing while offline', async () => {
  context.network.isOnline = false;
  await context.queue.drain();
  expect(context.getOperations()).toEqual([]);
});

test('resumes after a restart', async () => {
  const restarted = await startQueue(context.storage);
  await restarted.queue.drain();
  expect(restarted.getOperations()).toEqual(['reserve', 'confirm']);
});

test('waits again when the connection drops during the transfer', async () => {
  context.fileStore.upload.mockImplementation(async () => {
    context.network.isOnline = false;
    throw new Error('Network error');
  });
  await context.queue.drain();
  expect(context.getUploads()).toMatchObject([{ state: 'waiting' }]);
});

test('releases the reservation of a failed transfer', async () => {
  context.fileStore.upload.mockRejectedValue(new Error('Status 500'));
  await context.queue.drain();
  expect(context.getOperations()).toEqual(['reserve', 'fail']);
});

test('stores the reason of a refusal', async () => {
  context.callOperation.mockRejectedValueOnce({ reason: 'storage_full' });
  await context.queue.drain();
  expect(await context.storage.list()).toMatchObject([{ state: 'failed', reason: 'storage_full' }]);
});

test('sends a failed upload again on retry', async () => {
  context.fileStore.upload.mockRejectedValueOnce(new Error('Status 500'));
  await context.queue.drain();
  await context.queue.retry(UPLOAD.id);
  expect(context.getUploads()).toEqual([]);
});

test('skips the transfer when the server already holds the file', async () => {
  context.callOperation.mockResolvedValueOnce({ storageKey: 'key', uploadUrl: null });
  await context.queue.drain();
  expect(context.fileStore.upload).not.toHaveBeenCalled();
});

test('removes the attachment of an upload discarded during the transfer', async () => {
  context.fileStore.upload.mockImplementation(async (_file, _onProgress, signal) => {
    await context.queue.discard(UPLOAD.id);
    signal.throwIfAborted();
  });
  await context.queue.drain();
  expect(context.getOperations()).toEqual(['reserve', 'remove']);
});
