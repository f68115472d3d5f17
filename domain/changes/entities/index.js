import { commentEntity } from './comment.js';
import { notificationEntity, savedFilterEntity, userEntity } from './personal.js';
import { projectEntity } from './project.js';
import { taskEntity } from './task.js';

/**
 * What a change can target. With `context` as `{ read, actorId, now }`, each entity defines:
 * - `create(change, context)` and `update(row, change, context)`: the resulting row
 * - `canRead(row, context)`, and optionally `authorize({ change, before, after }, context)`
 * - `isWritableBy(userId, row, change)`: whether security rules accept it as a direct write
 * - optionally `listReads(change, row, context)`: other rows that the above pass to `read`
 * - optionally `listSideEffects({ change, before, after }, context)`: other rows to write
 */
export const ENTITIES = {
  task: taskEntity,
  comment: commentEntity,
  project: projectEntity,
  user: userEntity,
  savedFilter: savedFilterEntity,
  notification: notificationEntity,
};
