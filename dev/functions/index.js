import '../emulatorEnvironment.js';

import { createFunctions } from '../../functions/createFunctions.js';
import { FILE_DIRECTORY } from '../paths.js';
import { createDevServices } from './services.js';

export const {
  api,
  connect,
  onTaskWritten,
  onUserUpdated,
  onTeamUpdated,
  notifyOnComment,
  retractOnMemberRemoval,
} = createFunctions(createDevServices(FILE_DIRECTORY));
