import { useEffect } from 'react';

import { listUnfoldedTasks, prefoldTexts } from '../../../domain/search/searchTasks';
import { splitIntoChunks } from '../../../domain/splitIntoChunks';
import { forEachAfterPaint } from '../../services/forEachAfterPaint';

const TASKS_PER_FRAME = 250;

/** Folds the searchable texts between frames, so that the first keystroke does not have to. */
export function usePrefoldTexts(tasks, commentsByTask) {
  useEffect(() => {
    const chunks = splitIntoChunks(listUnfoldedTasks(tasks, commentsByTask), TASKS_PER_FRAME);
    return forEachAfterPaint(chunks, (chunk) => prefoldTexts(chunk, commentsByTask));
  }, [tasks, commentsByTask]);
}
