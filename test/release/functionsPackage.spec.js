import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import '../../dev/emulatorEnvironment.js';
import { ROOT_DIRECTORY } from '../../dev/paths.js';
import { createFunctions } from '../../functions/createFunctions.js';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const MANIFEST_PATH = path.join(SOURCE_DIRECTORY, 'package.json');

const runCommand = promisify(execFile);

/** Links only the declared dependencies, so that an undeclared import fails as it would deployed. */
async function linkDependencies(directory) {
  const { dependencies } = JSON.parse(await readFile(MANIFEST_PATH, 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const searchPaths = createRequire(MANIFEST_PATH).resolve.paths(name);
    const installedPath = searchPaths.map((parent) => path.join(parent, name)).find(existsSync);
    const linkPath = path.join(directory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(installedPath, linkPath);
  }
}

let directory;

test.beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'fourmost-functions-'));
  await runCommand('node', ['scripts/buildFunctions.js'], { cwd: ROOT_DIRECTORY });
  for (const name of ['package.json', 'lib']) {
    await cp(path.join(SOURCE_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await linkDependencies(directory);
});

test.afterAll(() => rm(directory, { recursive: true }));

function runModule(source) {
  return runCommand('node', ['--input-type=module', '--eval', source], { cwd: directory });
}

test('the functions package exports every function outside the checkout', async () => {
  const { stdout } = await runModule(
    "console.log(JSON.stringify(Object.keys(await import('./lib/index.js'))))"
  );

  expect(JSON.parse(stdout)).toEqual(Object.keys(createFunctions({ config: {} })).sort());
});

test('every lazily imported chunk of the functions package loads', async () => {
  const fileNames = await readdir(path.join(directory, 'lib'));

  const { stderr } = await runModule(fileNames.map((name) => `import './lib/${name}';`).join(''));

  expect(stderr).toBe('');
});
