import { useMemo } from 'react';

import { createTaskComparator } from '../../../domain/filters/sorts';
import { splitSearchTerms } from '../../../domain/search/foldText';
import { createTaskSearch, groupCommentsByTask } from '../../../domain/search/searchTasks';
import { isLive } from '../../../domain/tasks/states';
import { useRows } from '../data/useRows';
import { useFilteredTasks } from '../filters/useFilteredTasks';
import { useProjectMembers } from '../filters/useProjectMembers';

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
  const comments = useRows('comment', isLive);
  const terms = useMemo(() => splitSearchTerms(searchText), [searchText]);
  const commentsByTask = useMemo(() => groupCommentsByTask(comments), [comments]);
  const searchTasks = useMemo(
    () => createTaskSearch(candidates, commentsByTask),
    [candidates, commentsByTask]
  );
  const tasks = useMemo(() => searchTasks(terms), [searchTasks, terms]);
  return { tasks, commentsByTask, terms };
}
