import { Directory, File, Paths } from 'expo-file-system';

import { createUploadStorage } from './uploadStorage';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/nodeFileSystem.js'));

const RECORD = { id: 'u1', state: 'waiting' };
const pickedFile = new File(Paths.cache, 'picked');
const storage = createUploadStorage('kim');

beforeEach(async () => {
  pickedFile.write('content');
  await storage.add(RECORD, pickedFile.uri);
});

afterEach(() => storage.clear());
afterAll(() => new Directory(Paths.cache).delete());

test('lists the latest record after a restart', async () => {
  await storage.update({ ...RECORD, state: 'failed' });
  expect(await createUploadStorage('kim').list()).toEqual([{ id: 'u1', state: 'failed' }]);
});

test('keeps the bytes after the system deletes the picked file', async () => {
  pickedFile.delete();
  const bytes = await storage.withContentUri(RECORD.id, (uri) => new File(uri).bytes());
  expect(String(bytes)).toBe('content');
});

test('does not list uploads for another account', async () => {
  expect(await createUploadStorage('lee').list()).toEqual([]);
});

test('leaves no file after a removal', async () => {
  await storage.remove(RECORD.id);
  expect(new Directory(Paths.document, 'uploads', 'kim').list()).toEqual([]);
});
