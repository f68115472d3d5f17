import { getCollection, getDocumentPath } from '../../../domain/changes/paths.js';
import { planBatch } from '../../../domain/changes/planBatch.js';
import { RETENTION_MS } from '../../../domain/limits.js';
import { buildProject, buildProjectMember } from '../../../domain/projects.js';
import { buildTask } from '../../../domain/tasks/buildTask.js';
import {
  buildMoveTombstone,
  getMoveTombstoneId,
  hasFollowedTask,
} from '../../../domain/tasks/moveTombstone.js';
import { buildOwnTeam, buildUser } from '../../../domain/users.js';

/** The server's documents in memory. Changes go through the same `planBatch` as in production. */
export function createMemoryServer(getNow) {
  const documents = new Map();
  const listeners = new Set();
  const purgedTasks = [];

  const getRow = (entity, id) => documents.get(getDocumentPath(entity, { id }));

  function listRows(entity) {
    const { name } = getCollection(entity);
    return [...documents].filter(([path]) => path.split('/').at(-2) === name).map(([, row]) => row);
  }

  /** `entries` are `[path, row]` pairs. An undefined row deletes the document. */
  function commit(entries) {
    for (const [path, row] of entries) {
      if (row) documents.set(path, { ...row, updatedAt: getNow() });
      else documents.delete(path);
    }
    listeners.forEach((listener) => listener());
  }

  const toEntry = (entity, row) => [getDocumentPath(entity, row), row];

  function runQuery({ entity, id, where = [], updatedAfter = 0 }, userId) {
    const projectId = where.find(([field]) => field === 'projectId')?.[2];
    if (projectId && !getRow('project', projectId)?.members[userId]) {
      throw Object.assign(new Error(`${userId} cannot read ${projectId}`), {
        code: 'permission-denied',
      });
    }
    const matchesFilters = (row) =>
      where.every(([field, , value]) => [row[field]].flat().includes(value));
    return listRows(entity).filter(
      (row) => (!id || row.id === id) && row.updatedAt > updatedAfter && matchesFilters(row)
    );
  }

  function startMove(taskId, projectId) {
    const task = getRow('task', taskId);
    commit([
      toEntry('task', buildMoveTombstone(task, getNow())),
      toEntry('task', { ...task, projectId, version: task.version + 1 }),
    ]);
  }

  function finishMove(taskId) {
    const task = getRow('task', taskId);
    if (!task) return;
    const { projectId } = task;
    const tombstone = getRow('task', getMoveTombstoneId(taskId, projectId));
    const comments = listRows('comment').filter(
      (comment) => comment.taskId === taskId && !hasFollowedTask(comment, task, tombstone)
    );
    commit(
      comments.map((comment) =>
        toEntry('comment', { ...comment, projectId, version: comment.version + 1 })
      )
    );
  }

  return {
    getRow,
    listRows,
    runQuery,
    purgedTasks,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async applyChanges(changes, actorId) {
      const loadRows = async (paths) => paths.map((path) => documents.get(path));
      const { results, rows, writesByPath } = await planBatch(changes, {
        actorId,
        now: getNow(),
        loadRows,
      });
      commit(writesByPath);
      return { results, rows };
    },

    /** Stores `[path, row]` entries with their own `updatedAt`, and notifies no listener. */
    restoreRows(entries) {
      entries.forEach(([path, row]) => documents.set(path, row));
    },

    addUser(id) {
      const profile = {
        id,
        email: `${id}@example.test`,
        displayName: id,
        timezone: 'UTC',
        weekStart: 1,
      };
      const user = buildUser(profile, getNow());
      commit([toEntry('user', user), toEntry('team', buildOwnTeam(user, getNow()))]);
    },

    addProject(id, ownerId) {
      const context = {
        owner: getRow('user', ownerId),
        team: getRow('team', ownerId),
        now: getNow(),
      };
      commit([toEntry('project', buildProject({ id, name: id, visibility: 'shared' }, context))]);
    },

    addTasks(projectId, taskIds) {
      const project = getRow('project', projectId);
      const context = { project, actorId: project.ownerId, now: getNow() };
      commit(taskIds.map((id) => toEntry('task', buildTask({ id, title: id }, context))));
    },

    /** A null `role` removes the member. */
    setRole(projectId, userId, role) {
      const project = getRow('project', projectId);
      const { [userId]: _previous, ...members } = project.members;
      if (role) members[userId] = buildProjectMember(getRow('user', userId), role);
      commit([toEntry('project', { ...project, members, memberIds: Object.keys(members) })]);
    },

    startMove,
    finishMove,

    moveTask(taskId, projectId) {
      startMove(taskId, projectId);
      finishMove(taskId);
      return { isMoved: true };
    },

    purgeTasks() {
      const tasks = listRows('task').filter(
        ({ deletedAt }) => deletedAt && deletedAt < getNow() - RETENTION_MS
      );
      const comments = listRows('comment').filter(({ taskId }) =>
        tasks.some(({ id }) => id === taskId)
      );
      purgedTasks.push(...tasks.filter((task) => !task.movedTaskId));
      commit([
        ...tasks.map((task) => [getDocumentPath('task', task), undefined]),
        ...tasks.map(({ id }) => toEntry('retiredId', { id })),
        ...comments.map((comment) => [getDocumentPath('comment', comment), undefined]),
      ]);
    },
  };
}
