import { buildProjectMember } from '../../domain/projects.js';
import { callOperation, db, readRow, readRows } from '../support/fixtures.js';

/** The in-memory server's interface over the emulators. Rows are those of the last `refresh()`. */
export function createEmulatorServer({ owner, editor }) {
  let rowsByEntity = { project: [], task: [], comment: [] };
  const listRows = (entity) => rowsByEntity[entity];

  async function refresh() {
    const project = await readRows(
      db.collection('projects').where('memberIds', 'array-contains-any', [owner.id, editor.id])
    );
    const projectIds = project.map(({ id }) => id);
    const readProjectRows = (source) => readRows(source.where('projectId', 'in', projectIds));
    rowsByEntity = {
      project,
      task: await readProjectRows(db.collection('tasks')),
      comment: await readProjectRows(db.collectionGroup('comments')),
    };
  }

  return {
    refresh,
    listRows,
    getRow: (entity, id) => listRows(entity).find((row) => row.id === id),
    purgedTasks: [],

    async moveTask(taskId, projectId) {
      const { code } = await callOperation(owner, 'tasks.move', { taskId, projectId });
      if (code === 'internal') throw new Error(`tasks.move failed for ${taskId}`);
      // A device can have put the task in the Trash since it was chosen.
      return { isMoved: !code };
    },

    async setRole(projectId, userId, role) {
      const { [userId]: _previous, ...members } = (await readRow(`projects/${projectId}`)).members;
      if (role) members[userId] = buildProjectMember(editor, role);
      await db.doc(`projects/${projectId}`).update({ members, memberIds: Object.keys(members) });
    },
  };
}
