import { useEffect } from 'react';

import { prefoldTexts } from '../../../domain/search/searchTasks';
import { waitForPaint } from '../../services/waitForPaint';

const TASKS_PER_FRAME = 250;

/** Folds the searchable texts between frames, so that the first keystroke does not have to. */
export function usePrefoldTexts(tasks, commentsByTask) {
  useEffect(() => {
    let isCancelled = false;

    async function prefoldInBatches() {
      for (let start = 0; start < tasks.length; start += TASKS_PER_FRAME) {
        await waitForPaint();
        if (isCancelled) return;
        prefoldTexts(tasks.slice(start, start + TASKS_PER_FRAME), commentsByTask);
      }
    }

    prefoldInBatches();
    return () => {
      isCancelled = true;
    };
  }, [tasks, commentsByTask]);
}
