import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canBeAssigned } from '../../../domain/access';
import { buildRestoreFields, collapseBursts } from '../../../domain/history/revisions';
import { useLiveQuery } from '../data/useLiveQuery';
import { useNow } from '../data/useNow';
import { useTaskActions } from '../data/useTaskActions';

const PAGE_SIZE = 100;

/** A task's history, newest first, ending in an entry for its creation once all is loaded. */
export function useTaskHistory({ id, createdBy, createdAt }, project) {
  const { t } = useTranslation('history');
  const now = useNow();
  const { updateTasksWithUndo } = useTaskActions();
  const [{ limit, loadedRows }, setPage] = useState({ limit: PAGE_SIZE, loadedRows: [] });
  const query = useLiveQuery({
    path: `tasks/${id}/revisions`,
    orderBy: ['version', 'desc'],
    limit,
  });

  // The loaded rows stay on screen while the next page arrives.
  const revisions = query.isLoading ? loadedRows : query.rows;
  const hasMore = query.isLoading || revisions.length === limit;

  const entries = useMemo(() => {
    const creation = { version: 0, changedBy: createdBy, changedAt: createdAt, diff: {} };
    return [...collapseBursts(revisions), ...(hasMore ? [] : [creation])].map((entry) => {
      const fields = buildRestoreFields(revisions, entry.version);
      // The server would refuse the whole change for an owner who has left.
      if (fields.ownerId && !canBeAssigned(project, fields.ownerId, now)) delete fields.ownerId;
      return { ...entry, restoreFields: fields, canRestore: Object.keys(fields).length > 0 };
    });
  }, [revisions, hasMore, createdBy, createdAt, project, now]);

  return {
    entries,
    hasMore,
    isLoading: query.isLoading && revisions.length === 0,
    error: query.error,
    retry: query.retry,
    loadMore: () => setPage({ limit: limit + PAGE_SIZE, loadedRows: revisions }),
    restoreEntry: (entry) =>
      updateTasksWithUndo([{ id, fields: entry.restoreFields }], t('restored')),
  };
}
