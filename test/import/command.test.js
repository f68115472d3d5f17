import { spawnSync } from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/importPreview.js');

function runCommand(relativePath) {
  return spawnSync(process.execPath, [SCRIPT_PATH, path.join(__dirname, relativePath)], {
    encoding: 'utf8',
  });
}

test('import:preview prints tasks and warnings as JSON', () => {
  expect(JSON.parse(runCommand('files/trello.json').stdout)).toMatchObject({
    tasks: [{ title: 'Draw the façade', quadrant: 1 }, { status: 'done' }, { status: 'done' }],
    warnings: [{ reason: 'archived', message: 'It was archived, so it comes in as done.' }],
  });
});

test('import:preview exits with status 1 and the reason for an unreadable file', () => {
  expect(runCommand('../package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('isn’t a file of tasks'),
  });
});
