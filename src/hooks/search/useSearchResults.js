import { useDeferredValue, useMemo } from 'react';

import { createTaskComparator } from '../../../domain/filters/sorts';
import { splitSearchTerms } from '../../../domain/search/foldText';
import { createTaskSearch, groupCommentsByTask } from '../../../domain/search/searchTasks';
import { isLive } from '../../../domain/tasks/states';
import { useRows } from '../data/useRows';
import { useFilteredTasks } from '../filters/useFilteredTasks';
import { useProjectMembers } from '../filters/useProjectMembers';
import { usePrefoldTexts } from './usePrefoldTexts';

const excludeRow = () => false;

export function useSearchResults({ searchText, filter, sort, projectIds }) {
  const members = useProjectMembers({ includesArchived: true });
  const compare = useMemo(
    () =>
      createTaskComparator(
        sort,
        members.map(({ id }) => id)
      ),
    [sort, members]
  );
  // Filtered and sorted ahead of the text, so that a keystroke costs one scan.
  const candidates = useFilteredTasks(filter, compare, projectIds);
  const terms = useMemo(() => splitSearchTerms(searchText), [searchText]);
  // Without terms, the first paint needs no comments.
  const includesComments = useDeferredValue(true, false) || terms.length > 0;
  const comments = useRows('comment', includesComments ? isLive : excludeRow);
  const commentsByTask = useMemo(() => groupCommentsByTask(comments), [comments]);
  usePrefoldTexts(candidates, commentsByTask);
  const searchTasks = useMemo(
    () => createTaskSearch(candidates, commentsByTask),
    [candidates, commentsByTask]
  );
  const tasks = useMemo(() => searchTasks(terms), [searchTasks, terms]);
  return { tasks, commentsByTask, terms };
}
