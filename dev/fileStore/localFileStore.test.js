import { Directory, File, Paths } from 'expo-file-system';

import { describeFileStoreContract } from '../../test/contracts/fileStoreContract.js';
import { createDiskFileStore } from './diskFileStore.js';
import { localFileStore } from './localFileStore.js';
import { startMirrorServer } from './mirrorServer.js';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/nodeFileSystem.js'));

const directory = new Directory(Paths.cache, 'mirror').uri;
let mirror;

beforeAll(async () => {
  mirror = await startMirrorServer({ directory, port: 0 });
});

afterAll(async () => {
  await mirror.close();
  new Directory(Paths.cache).delete();
});

describeFileStoreContract(() => ({
  deviceStore: localFileStore,
  serverStore: createDiskFileStore({ directory, mirrorUrl: mirror.url }),
  readUri: (uri) => new File(uri).bytes(),
  createUri(bytes) {
    const file = new File(Paths.cache, 'picked');
    file.write(bytes);
    return file.uri;
  },
}));
