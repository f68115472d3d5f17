// Every query that has a range or an order, or that spans a collection group. A query with only
// equality filters on one collection needs no entry: Firestore merges its single-field indexes.

const LIVE_TASKS = ['projectId', 'deletedAt'];
const OPEN_TASKS = [...LIVE_TASKS, 'completedAt'];

const defineQuery = (collection, equalFields, orderedFields) => ({
  collection,
  equalFields,
  orderedFields,
  scope: 'COLLECTION',
});
const defineGroupQuery = (...parameters) => ({
  ...defineQuery(...parameters),
  scope: 'COLLECTION_GROUP',
});

export const QUERIES_BY_FILE = {
  'src/services/firebase/queries.js': [
    defineQuery('tasks', ['projectId'], ['updatedAt']),
    defineGroupQuery('comments', ['projectId'], ['updatedAt']),
    defineQuery('attachments', ['projectId'], ['updatedAt']),
    defineQuery('notifications', ['userId'], ['updatedAt']),
    defineQuery('savedFilters', ['userId'], ['updatedAt']),
  ],
  'src/sync/followIncrementalFeed.js': [
    defineQuery('tasks', ['projectId'], ['position']),
    defineGroupQuery('comments', ['projectId'], []),
  ],
  'src/components/TaskDetail/ReplacedNotes.js': [defineQuery('replacedNotes', [], ['replacedAt'])],
  'src/hooks/history/useTaskHistory.js': [defineQuery('revisions', [], ['version'])],
  'functions/accountDeletion/erasePersonalData.js': [
    defineGroupQuery('comments', ['authorId'], []),
  ],
  'functions/attachments/index.js': [
    defineQuery('attachments', [], ['deletedAt']),
    defineQuery('attachments', [], ['reservedUntil']),
  ],
  'functions/auth/index.js': [defineQuery('authLinks', [], ['expiresAt'])],
  'functions/billing/renewals.js': [
    defineQuery('subscriptions', [], ['verifyAt']),
    defineQuery('users', ['plan'], ['proExpiresAt']),
    defineQuery('teams', ['plan'], ['proExpiresAt']),
  ],
  'functions/chat/webhooks/queue.js': [defineQuery('webhookEvents', ['projectId'], ['createdAt'])],
  'functions/coaching/webinars.js': [defineQuery('webinars', [], ['startsAt'])],
  'functions/core/resumableJob.js': [defineQuery('projectDeletions', [], ['resumeAt'])],
  'functions/integrations/cleanup.js': [defineQuery('chatLinkCodes', [], ['expiresAt'])],
  'functions/integrations/taskQueries.js': [
    defineQuery('tasks', OPEN_TASKS, ['deadline']),
    defineQuery('tasks', [...OPEN_TASKS, 'ownerId'], ['deadline']),
    defineQuery('tasks', [...OPEN_TASKS, 'ownerId', 'deadline'], ['quadrant']),
  ],
  'functions/moves/finishMove.js': [defineQuery('comments', [], ['projectId'])],
  'functions/moves/index.js': [defineQuery('taskMoves', [], ['startedAt'])],
  'functions/notifications/reminders.js': [defineQuery('reminderChecks', [], ['checkAt'])],
  'functions/notifications/retractNotifications.js': [
    defineQuery('notifications', ['deletedAt'], ['createdAt']),
  ],
  'functions/reports/taskQueries.js': [
    defineQuery('tasks', LIVE_TASKS, ['createdAt']),
    defineQuery('tasks', LIVE_TASKS, ['completedAt']),
    defineQuery('tasks', LIVE_TASKS, ['completedAt', 'deadline']),
    defineQuery('tasks', OPEN_TASKS, ['deadline']),
  ],
  'functions/retention/index.js': [
    defineQuery('tasks', [], ['deletedAt']),
    defineGroupQuery('comments', [], ['deletedAt']),
    defineQuery('notifications', [], ['deletedAt']),
    defineQuery('savedFilters', [], ['deletedAt']),
    defineQuery('rateLimits', [], ['expiresAt']),
  ],
  'functions/transfer/exportOperations.js': [defineGroupQuery('comments', ['projectId'], [])],
  'functions/teams/index.js': [defineQuery('invitations', [], ['expiresAt'])],
};
