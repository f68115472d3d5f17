import { useState } from 'react';

import { listReviewItems } from '../../../domain/coaching/review';
import { invertChange } from '../../../domain/tasks/invertChange';
import { useEngine } from '../data/useEngine';
import { useNow } from '../data/useNow';
import { useRow } from '../data/useRow';
import { useTaskActions } from '../data/useTaskActions';
import { useReviewFilter } from './useReviewCounts';

/**
 * One pass over the tasks that needed attention when the review began. Each decision is
 * `{ nextIndex, task?, action?, inverse? }`; keeping a task and skipping a step have no action.
 */
export function useWeeklyReview() {
  const engine = useEngine();
  const isReviewed = useReviewFilter();
  const now = useNow();
  const { updateTask } = useTaskActions();
  const [items] = useState(() => listReviewItems(engine.getRows('task').filter(isReviewed), now));
  const [decisions, setDecisions] = useState([]);

  // A teammate can complete, take or delete a task during the review.
  function isPending({ taskId }) {
    const task = engine.getRow('task', taskId);
    return Boolean(task) && isReviewed(task);
  }
  const lastDecision = decisions[decisions.length - 1];
  let index = lastDecision?.nextIndex ?? 0;
  while (index < items.length && !isPending(items[index])) index += 1;

  const step = items[index]?.step;
  const task = useRow('task', items[index]?.taskId);
  const addDecision = (decision) => setDecisions([...decisions, decision]);

  function applyAction(action) {
    addDecision({ nextIndex: index + 1, task, action, inverse: invertChange(task, action.fields) });
    updateTask(task.id, action.fields);
  }

  function undoDecision() {
    if (lastDecision.inverse) updateTask(lastDecision.task.id, lastDecision.inverse);
    setDecisions(decisions.slice(0, -1));
  }

  return {
    step,
    task,
    index,
    itemCount: items.length,
    changes: decisions.filter((decision) => decision.action),
    canUndo: decisions.length > 0,
    applyAction,
    undoDecision,
    keepTask: () => addDecision({ nextIndex: index + 1 }),
    skipStep: () =>
      addDecision({ nextIndex: items.findLastIndex((item) => item.step === step) + 1 }),
  };
}
