import { useCallback } from 'react';

import { getReviewStep, isReviewedBy, REVIEW_STEPS } from '../../../domain/coaching/review';
import { useAccount } from '../data/useAccount';
import { useCounts } from '../data/useCounts';
import { useEditableProjects } from '../data/useEditableProjects';
import { useNow } from '../data/useNow';

/** Returns a predicate for the tasks that the user reviews and is able to change. */
export function useReviewFilter() {
  const { userId } = useAccount();
  const projects = useEditableProjects();
  return useCallback(
    (task) => isReviewedBy(task, userId) && projects.some(({ id }) => id === task.projectId),
    [userId, projects]
  );
}

/** Returns `{ step, count }` for each step, in review order. */
export function useReviewCounts() {
  const isReviewed = useReviewFilter();
  const now = useNow();
  const counts = useCounts(
    'task',
    useCallback(
      (task) => (isReviewed(task) ? getReviewStep(task, now) : undefined),
      [isReviewed, now]
    )
  );
  return REVIEW_STEPS.map((step) => ({ step, count: counts[step] ?? 0 }));
}
