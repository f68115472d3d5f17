import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevelopmentCode } from './findDevelopmentCode.js';

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'fourmost-bundle-'));
});

afterEach(() => rm(directory, { recursive: true }));

test.each([
  ['a stand-in', 'createLocalBilling'],
  ['a test login', 'owner@example.com'],
  ['an emulator address', '127.0.0.1:9099'],
])('finds %s in a bundle', async (_description, marker) => {
  await writeFile(path.join(directory, 'index.hbc'), `\0\0${marker}\0`);

  expect(await findDevelopmentCode(directory)).toEqual([{ file: 'index.hbc', marker }]);
});

test('accepts a project id that came from the settings', async () => {
  await writeFile(path.join(directory, 'index.js'), 'projectId:"demo-fourmost"');
  const settings = { EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-fourmost' };

  expect(await findDevelopmentCode(directory, settings)).toEqual([]);
});
