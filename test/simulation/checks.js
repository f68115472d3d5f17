import { dequal } from 'dequal/lite';

// Each check returns a description of every violation that it finds.

const ENTITIES = ['project', 'task', 'comment'];

function listReadableRows(server, entity, userId) {
  const isReadable = (row) => server.getRow('project', row.projectId ?? row.id).members[userId];
  return server.listRows(entity).filter((row) => !row.movedTaskId && isReadable(row));
}

export function findDivergedRows(server, { devices }) {
  const sortById = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));
  return devices.flatMap(({ userId, tabs }, deviceIndex) =>
    tabs.flatMap((tab) =>
      ENTITIES.filter(
        (entity) =>
          !dequal(sortById(tab.getRows(entity)), sortById(listReadableRows(server, entity, userId)))
      ).map((entity) => `device ${deviceIndex} differs from the server in ${entity} rows`)
    )
  );
}

export function findLostEdits(server, { savedEdits }) {
  function hasTakenEffect({ taskId, markerId, isComment }) {
    const purgedTask = server.purgedTasks.find(({ id }) => id === taskId);
    if (!isComment)
      return markerId in ((server.getRow('task', taskId) ?? purgedTask)?.checklist ?? {});
    return Boolean(purgedTask) || server.listRows('comment').some(({ body }) => body === markerId);
  }
  function isListedAsRefused({ device, markerId }) {
    const { refused } = device.tabs[0].status.getState();
    return refused.some(
      ({ payload }) => payload.body === markerId || payload.checklist?.[markerId]
    );
  }
  return savedEdits
    .filter((edit) => !hasTakenEffect(edit) && !isListedAsRefused(edit))
    .map(({ markerId, taskId }) => `edit ${markerId} to ${taskId} is lost`);
}

/** A task's version counts its writes: one for each edit and each move, and no more. */
export function findRepeatedEdits(server, { movedTaskIds }) {
  function countExpectedWrites({ id, checklist }) {
    return Object.keys(checklist).length + movedTaskIds.filter((taskId) => taskId === id).length;
  }
  return server
    .listRows('task')
    .filter((task) => !task.movedTaskId && task.version !== countExpectedWrites(task))
    .map((task) => `${task.id} has version ${task.version}, not ${countExpectedWrites(task)}`);
}

export function findLeakedRows(server, { devices }) {
  return devices.flatMap(({ userId, disk }, deviceIndex) =>
    [...disk.values]
      .filter(([key]) => key.includes('/copy/page/'))
      .flatMap(([, page]) => JSON.parse(page))
      .filter(([entity]) => ENTITIES.includes(entity))
      .filter(
        ([entity, row]) => !listReadableRows(server, entity, userId).some(({ id }) => id === row.id)
      )
      .map(([entity, row]) => `device ${deviceIndex} stores unreadable ${entity} ${row.id}`)
  );
}
