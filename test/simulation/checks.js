import { dequal } from 'dequal/lite';

// Each check returns a description of every violation that it finds.

const ENTITIES = ['project', 'task', 'comment'];

function listReadableRows(server, entity, userId) {
  const isReadable = (row) => server.getRow('project', row.projectId ?? row.id).members[userId];
  return server.listRows(entity).filter((row) => !row.movedTaskId && isReadable(row));
}

function describeDifferences(deviceRows, serverRows) {
  const ids = new Set([...deviceRows, ...serverRows].map(({ id }) => id));
  return [...ids].flatMap((id) => {
    const deviceRow = deviceRows.find((row) => row.id === id);
    const serverRow = serverRows.find((row) => row.id === id);
    if (dequal(deviceRow, serverRow)) return [];
    return `${id} as ${JSON.stringify(deviceRow)}; the server has ${JSON.stringify(serverRow)}`;
  });
}

function findDivergedRows(server, { devices }) {
  return devices.flatMap(({ userId, tabs }, deviceIndex) =>
    tabs.flatMap((tab) =>
      ENTITIES.flatMap((entity) =>
        describeDifferences(tab.getRows(entity), listReadableRows(server, entity, userId)).map(
          (difference) => `device ${deviceIndex} has ${entity} ${difference}`
        )
      )
    )
  );
}

function isListedAsRefused({ device, markerId }) {
  const { refused } = device.tabs[0].status.getState();
  return refused.some(
    ({ payload }) =>
      [payload.body, payload.title].includes(markerId) || payload.checklist?.[markerId]
  );
}

function findLostMarkers(server, { savedEdits }) {
  function hasTakenEffect({ taskId, markerId, isComment }) {
    const purgedTask = server.purgedTasks.find(({ id }) => id === taskId);
    if (!isComment)
      return markerId in ((server.getRow('task', taskId) ?? purgedTask)?.checklist ?? {});
    return Boolean(purgedTask) || server.listRows('comment').some(({ body }) => body === markerId);
  }
  return savedEdits
    .filter((edit) => !edit.isScalar && !hasTakenEffect(edit) && !isListedAsRefused(edit))
    .map(({ markerId, taskId }) => `edit ${markerId} to ${taskId} is lost`);
}

/** A task's version counts its writes: one for each marker, each move and each scalar edit. */
function countScalarWrites(server, { movedTaskIds }, taskId) {
  const task = server.getRow('task', taskId) ?? server.purgedTasks.find(({ id }) => id === taskId);
  if (!task) return 0;
  const moveCount = movedTaskIds.filter((id) => id === taskId).length;
  return task.version - Object.keys(task.checklist).length - moveCount;
}

const listTaskIds = (edits) => [...new Set(edits.map(({ taskId }) => taskId))];

const countScalarEdits = (edits, taskId) =>
  edits.filter((edit) => edit.isScalar && edit.taskId === taskId).length;

function findLostScalarEdits(server, log) {
  const edits = log.savedEdits.filter((edit) => !isListedAsRefused(edit));
  return listTaskIds(edits)
    .filter((taskId) => countScalarWrites(server, log, taskId) < countScalarEdits(edits, taskId))
    .map((taskId) => `${taskId} has fewer writes than saved edits`);
}

function findRepeatedEdits(server, log) {
  const edits = log.attemptedEdits;
  return listTaskIds(edits)
    .filter((taskId) => countScalarWrites(server, log, taskId) > countScalarEdits(edits, taskId))
    .map((taskId) => `${taskId} has more writes than edits`);
}

function findStalledQueues({ devices }) {
  return devices.flatMap(({ tabs }, deviceIndex) =>
    tabs
      .filter((tab) => tab.status.getState().pendingCount > 0)
      .map(() => `device ${deviceIndex} has unsent edits`)
  );
}

function findLeakedRows(server, { devices }) {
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

export function findViolations(server, log) {
  return {
    diverged: findDivergedRows(server, log),
    lost: [...findLostMarkers(server, log), ...findLostScalarEdits(server, log)],
    repeated: findRepeatedEdits(server, log),
    stalled: findStalledQueues(log),
    leaked: findLeakedRows(server, log),
  };
}
