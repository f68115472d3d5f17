rules_version = '2';

// A device writes only documents that its user owns. Everything else, roles and plans included,
// goes through the `api` function. A collection that is not matched here is closed to devices.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function readDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // An ID token outlives a revoked session or a deleted account by up to an hour.
    function hasValidSession() {
      return request.auth.token.get('auth_time', 0)
        >= readDocument('users', request.auth.uid).get('sessionsValidFrom', 0);
    }

    function isUserIn(userIds) {
      return request.auth != null && !('clientLinkId' in request.auth.token)
        && request.auth.uid in userIds && hasValidSession();
    }

    function isUser(userId) {
      return isUserIn([userId]);
    }

    function isMember(project) {
      return isUserIn(project.memberIds);
    }

    function isPro(project) {
      return project.plan == 'pro' && project.proExpiresAt > request.time.toMillis();
    }

    function isWithinMemberLimit(project, userId) {
      return !(userId in project.overLimitIds) || isPro(project);
    }

    function canEdit(project) {
      return isMember(project) && project.members[request.auth.uid].role in ['owner', 'editor']
        && !project.archived && isWithinMemberLimit(project, request.auth.uid);
    }

    function readClientLink() {
      return readDocument('clientLinks', request.auth.token.clientLinkId);
    }

    function isClient(projectId) {
      return request.auth != null && request.auth.token.get('clientProjectId', null) == projectId
        && readClientLink().revokedAt == null && isPro(readDocument('projects', projectId));
    }

    function isLiveTaskIn(task, projectId) {
      return task.projectId == projectId && task.deletedAt == null;
    }

    // `row` is a comment or an attachment.
    function canReadDiscussion(row) {
      return isMember(readDocument('projects', row.projectId))
        || (isClient(row.projectId)
          && readClientLink().includesDiscussion
          && isLiveTaskIn(readDocument('tasks', row.taskId), row.projectId));
    }

    // Values

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isOptionalDay(value) {
      return value == null
        || (value is string && value.matches('[12][0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'));
    }

    function isOptionalInstant(value) {
      return value == null || (value is int && value >= 0 && value <= 253370764800000);
    }

    function isPastInstant(value) {
      return value is int && value >= 0 && value <= request.time.toMillis();
    }

    // The purge counts from `deletedAt`, so an earlier one would cut short the time to sync it.
    function isDeletionTime(value) {
      return value == null || (isPastInstant(value) && value > request.time.toMillis() - 300000);
    }

    // Writes

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function getStampFields() {
      return ['version', 'updatedAt', 'updatedBy', 'updatedFrom', 'appliedSequences'];
    }

    // `previous` is the document before the write, or an empty map.
    function isStamped(data, previous) {
      return data.version == previous.get('version', 0) + 1
        && data.updatedAt == request.time
        && data.updatedBy == request.auth.uid
        && isText(data.updatedFrom, 400)
        && data.updatedFrom[0:request.auth.uid.size() + 1] == request.auth.uid + '_'
        && data.appliedSequences[data.updatedFrom] is int
        && data.appliedSequences.diff(previous.get('appliedSequences', {}))
          .affectedKeys().hasOnly([data.updatedFrom]);
    }

    function isCreationOf(fields) {
      return request.resource.data.keys().toSet() == fields.concat(getStampFields()).toSet()
        && isStamped(request.resource.data, {});
    }

    function isUpdateOf(fields) {
      return getChangedFields().hasOnly(fields.concat(getStampFields()))
        && isStamped(request.resource.data, resource.data);
    }

    // Occurrences of repeating tasks and move tombstones have ids with other characters.
    function isDeviceMadeId(id) {
      return id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isRetiredId(id) {
      return exists(/databases/$(database)/documents/retiredIds/$(id));
    }

    // Accounts

    match /users/{userId} {
      function isValidProfile(user) {
        return isRequiredText(user.displayName, 80)
          && user.timezone.matches('[A-Za-z0-9_+/:-]{1,64}')
          && user.weekStart in [0, 1, 2, 3, 4, 5, 6]
          && user.reminderLeadHours in [1, 24, 48]
          && [user.notifyAssigned, user.notifyComment, user.notifyDueSoon, user.notifyOverdue,
              user.notifyInvite, user.notifyCompleted].hasOnly([true, false])
          && (user.defaultProjectId == null || isDeviceMadeId(user.defaultProjectId));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && isUpdateOf(['displayName', 'timezone', 'weekStart', 'reminderLeadHours',
          'notifyAssigned', 'notifyComment', 'notifyDueSoon', 'notifyOverdue', 'notifyInvite',
          'notifyCompleted', 'defaultProjectId'])
        && isValidProfile(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId) && isUpdateOf(['readAt'])
        && (request.resource.data.readAt == null || isPastInstant(request.resource.data.readAt));
    }

    match /savedFilters/{filterId} {
      function isValidFilter(filter) {
        return isRequiredText(filter.name, 80) && isText(filter.query, 10000)
          && isPastInstant(filter.createdAt) && isDeletionTime(filter.deletedAt);
      }

      allow read: if isUser(resource.data.userId);
      // The transaction that creates a document reads it first.
      allow get: if resource == null && request.auth != null;
      allow create: if isUser(request.resource.data.userId) && isDeviceMadeId(filterId)
        && isCreationOf(['userId', 'name', 'query', 'createdAt', 'deletedAt'])
        && isValidFilter(request.resource.data);
      allow update: if isUser(resource.data.userId) && isUpdateOf(['name', 'query', 'deletedAt'])
        && isValidFilter(request.resource.data);
    }

    match /integrations/{integrationId} {
      allow read: if isUser(resource.data.userId);
    }

    match /coachRequests/{requestId} {
      allow read: if isUser(resource.data.userId);
    }

    // Teams and projects

    match /teams/{teamId} {
      allow read: if isUserIn(resource.data.memberIds);
    }

    match /projects/{projectId} {
      function areValidQuadrantNames(names) {
        return names.keys().hasOnly(['1', '2', '3', '4'])
          && isText(names.get('1', ''), 24) && isText(names.get('2', ''), 24)
          && isText(names.get('3', ''), 24) && isText(names.get('4', ''), 24);
      }

      function isValidProject(project) {
        return isRequiredText(project.name, 80) && areValidQuadrantNames(project.quadrantNames)
          && project.archived is bool && !(project.archived && project.isInbox);
      }

      allow read: if isMember(resource.data);
      allow get: if isClient(projectId);
      allow update: if isUser(resource.data.ownerId)
        && isUpdateOf(['name', 'quadrantNames', 'archived']) && isValidProject(request.resource.data);
    }

    match /invitations/{invitationId} {
      allow read: if isUser(readDocument('projects', resource.data.projectId).ownerId);
    }

    match /clientLinks/{linkId} {
      allow read: if isUser(readDocument('projects', resource.data.projectId).ownerId);
    }

    match /webhooks/{webhookId} {
      allow read: if isUser(readDocument('projects', resource.data.projectId).ownerId);
    }

    // Tasks

    match /tasks/{taskId} {
      function getEditableFields() {
        return ['title', 'notes', 'quadrant', 'quadrantChangedAt', 'slidToUrgent', 'position',
          'ownerId', 'assignedBy', 'status', 'completedAt', 'completedBy', 'startDate', 'dueDay',
          'deadline', 'urgencyDismissedFor', 'deletedAt'];
      }

      function hasValidScalars(task) {
        return isRequiredText(task.title, 200) && isText(task.notes, 20000)
          && task.quadrant in [1, 2, 3, 4] && isPastInstant(task.quadrantChangedAt)
          && task.slidToUrgent is bool
          && task.position is number && math.abs(task.position) <= 1000000000000000
          && isOptionalDay(task.startDate) && isOptionalDay(task.dueDay)
          && isOptionalInstant(task.deadline) && (task.dueDay == null || task.deadline != null)
          && isOptionalInstant(task.urgencyDismissedFor);
      }

      function hasValidCompletion(task) {
        return task.status == 'done'
          ? isPastInstant(task.completedAt) && task.completedBy == request.auth.uid
          : task.status in ['open', 'in_progress'] && task.completedAt == null
            && task.completedBy == null;
      }

      function hasValidAssignee(task, project) {
        return task.ownerId == null
          ? task.assignedBy == null
          : task.ownerId in project.memberIds && isWithinMemberLimit(project, task.ownerId)
            && task.assignedBy == request.auth.uid;
      }

      function canCreate(task) {
        let project = readDocument('projects', task.projectId);
        return canEdit(project) && task.createdBy == request.auth.uid
          && isDeviceMadeId(taskId) && !isRetiredId(taskId)
          && isCreationOf(getEditableFields().concat(['projectId', 'createdAt', 'createdBy', 'tags',
            'checklist', 'blockedBy', 'repeat', 'notesReplacedAt']))
          && [task.tags, task.blockedBy, task.checklist, task.repeat, task.notesReplacedAt]
            == [[], [], {}, null, null]
          && isPastInstant(task.createdAt) && isDeletionTime(task.deletedAt)
          && hasValidScalars(task) && hasValidCompletion(task) && hasValidAssignee(task, project);
      }

      function canUpdate(task) {
        let project = readDocument('projects', resource.data.projectId);
        let changed = getChangedFields();
        return canEdit(project) && resource.data.createdBy == request.auth.uid
          && isUpdateOf(getEditableFields()) && hasValidScalars(task)
          && (!changed.hasAny(['status', 'completedAt', 'completedBy']) || hasValidCompletion(task))
          && (!changed.hasAny(['ownerId', 'assignedBy']) || hasValidAssignee(task, project))
          && (!('deletedAt' in changed) || isDeletionTime(task.deletedAt));
      }

      function readTaskProject() {
        return readDocument('projects', readDocument('tasks', taskId).projectId);
      }

      allow read: if isMember(readDocument('projects', resource.data.projectId))
        || (isClient(resource.data.projectId) && resource.data.deletedAt == null);
      allow get: if resource == null && request.auth != null;
      allow create: if canCreate(request.resource.data);
      allow update: if canUpdate(request.resource.data);

      match /comments/{commentId} {
        function isValidComment(comment) {
          return readTaskProject().memberIds.hasAll(comment.mentionIds)
            && comment.mentionIds.size() <= 100
            && (comment.editedAt == null || isPastInstant(comment.editedAt))
            && isDeletionTime(comment.deletedAt)
            && (comment.deletedAt == null ? isRequiredText(comment.body, 4000) : comment.body == '');
        }

        function isAuthor(comment) {
          return canEdit(readTaskProject()) && comment.authorId == request.auth.uid;
        }

        allow get: if resource == null && request.auth != null;
        allow create: if isAuthor(request.resource.data) && isDeviceMadeId(commentId)
          && isCreationOf(['taskId', 'projectId', 'authorId', 'body', 'mentionIds', 'createdAt',
            'editedAt', 'deletedAt'])
          && request.resource.data.taskId == taskId
          && request.resource.data.projectId == readDocument('tasks', taskId).projectId
          && isPastInstant(request.resource.data.createdAt)
          && isValidComment(request.resource.data);
        allow update: if isAuthor(resource.data) && resource.data.deletedAt == null
          && isUpdateOf(['body', 'mentionIds', 'editedAt', 'deletedAt'])
          && isValidComment(request.resource.data);
      }

      match /replacedNotes/{version} {
        allow read: if isMember(readTaskProject());
      }

      match /revisions/{version} {
        allow read: if isMember(readTaskProject()) && isPro(readTaskProject());
      }
    }

    // Devices sync comments by project, with a collection group query.
    match /{taskPath=**}/comments/{commentId} {
      allow read: if canReadDiscussion(resource.data);
    }

    match /attachments/{attachmentId} {
      allow read: if canReadDiscussion(resource.data);
    }
  }
}
