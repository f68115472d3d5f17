export {
  addTeamMembers,
  createComment,
  createProject,
  createTask,
  createTasks,
  createUser,
  makePro,
} from '../../dev/seed/records.js';
export { db, readRow, readRows } from '../../functions/core/database.js';
export { waitForDocument, waitForRows } from './listeners.js';
export { listMail, readMail } from './mail.js';
export { callOperation, getIdToken, signInWithCustomToken } from './operations.js';
