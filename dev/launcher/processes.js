import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../paths.js';
import { addCleanup } from './lifecycle.js';

const PATH = [path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(
  path.delimiter
);

function signalProcessGroup(groupId, signal) {
  try {
    process.kill(-groupId, signal);
  } catch (error) {
    const hasGroupEnded = error.code === 'ESRCH';
    if (!hasGroupEnded) throw error;
  }
}

/** Starts a child process that is stopped at shutdown. `exited` resolves to its exit code. */
export function startProcess([command, ...args], { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, PATH, ...env },
    ...options,
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode ?? 1);

  addCleanup(async () => {
    if (options.detached) signalProcessGroup(child.pid, 'SIGINT');
    else child.kill('SIGINT');
    await exited;
    // A parent that crashed, or exited during a reload, leaves its workers behind.
    if (options.detached) signalProcessGroup(child.pid, 'SIGKILL');
  });
  return { child, exited };
}

/** Runs a command to its end without printing, and returns its exit code and its output. */
export async function captureProcess(commandLine, options) {
  const { child } = startProcess(commandLine, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const chunks = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  const [exitCode] = await once(child, 'close');
  return { exitCode: exitCode ?? 1, output: Buffer.concat(chunks).toString() };
}
