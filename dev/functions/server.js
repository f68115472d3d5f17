import '../emulatorEnvironment.js';

import { createServer } from '../../functions/createFunctions.js';
import { FILE_DIRECTORY } from '../paths.js';
import { createDevServices } from './services.js';

// The emulator never fires a scheduled function, so the launcher calls this.
export const runSweep = createServer(createDevServices(FILE_DIRECTORY)).sweep;
