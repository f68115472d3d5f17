import { useEffect, useEffectEvent, useState } from 'react';

import { isDecided, listReviewItems } from '../../../domain/coaching/review';
import { invertChange } from '../../../domain/tasks/invertChange';
import { useEngine } from '../data/useEngine';
import { useNow } from '../data/useNow';
import { useRow } from '../data/useRow';
import { useTaskActions } from '../data/useTaskActions';
import { useReviewFilter } from './useReviewCounts';

/**
 * One pass over the tasks that matched a step when the screen opened. Each of `decisions` is
 * `{ taskId, step }`, with `action` and `inverse` for an edit, or `skipsStep` for a skipped step.
 */
export function useWeeklyReview({ decisions, saveDecisions }) {
  const engine = useEngine();
  const isReviewed = useReviewFilter();
  const now = useNow();
  const { updateTask } = useTaskActions();
  const [items] = useState(() =>
    listReviewItems(engine.getRows('task').filter(isReviewed), now, decisions)
  );

  // A teammate can complete, reassign or delete a task during the review.
  function isPending(item) {
    const task = engine.getRow('task', item.taskId);
    return Boolean(task) && isReviewed(task) && !isDecided(item, decisions);
  }

  const index = items.findIndex(isPending);
  const item = items[index];
  const task = useRow('task', item?.taskId);
  const hasTask = ({ taskId }) => Boolean(engine.getRow('task', taskId));
  const addDecision = (fields) => saveDecisions([...decisions, { ...item, ...fields }]);

  const clearFinishedReview = useEffectEvent(() => {
    if (!item) saveDecisions([]);
  });
  useEffect(() => () => clearFinishedReview(), []);

  function applyAction(action) {
    addDecision({ action, inverse: invertChange(task, action.fields) });
    updateTask(task.id, action.fields);
  }

  function undoDecision() {
    const decision = decisions.at(-1);
    if (decision.inverse && hasTask(decision)) updateTask(decision.taskId, decision.inverse);
    saveDecisions(decisions.slice(0, -1));
  }

  return {
    step: item?.step,
    task,
    index,
    itemCount: items.length,
    changes: decisions.filter((decision) => decision.action && hasTask(decision)),
    canUndo: decisions.length > 0,
    applyAction,
    undoDecision,
    keepTask: () => addDecision({}),
    skipStep: () => addDecision({ skipsStep: true }),
  };
}
