import { findChromium } from '../../dev/launcher/executables.js';
import { runMain } from '../../dev/launcher/lifecycle.js';
import { startProcess } from '../../dev/launcher/processes.js';
import { ensureApp, ensureBackend } from './stack.js';

runMain(async () => {
  findChromium();
  const [env] = await Promise.all([ensureApp(), ensureBackend()]);
  return startProcess(['playwright', 'test', ...process.argv.slice(2)], { env }).exited;
});
