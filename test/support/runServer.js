import { runMain } from '../../dev/launcher/lifecycle.js';
import { startProcess } from '../../dev/launcher/processes.js';
import { ensureBackend } from './stack.js';

runMain(async () => {
  await ensureBackend();
  return startProcess(['jest', '--config=jest.server.config.js', ...process.argv.slice(2)]).exited;
});
