import { memo, useCallback, useEffect, useRef } from 'react';

import { useTaskActions } from '../../hooks/data/useTaskActions';
import { playHaptic } from '../../services/haptics';
import { useIsSelecting, useSelectionStore } from '../../store/selectionStore';
import { TaskFlashList } from '../Task/TaskFlashList';
import { SEARCH_SCOPE, SearchResultRow } from './SearchResultRow';

function startSelecting(task) {
  playHaptic('select');
  useSelectionStore.getState().start(SEARCH_SCOPE, [task.id]);
}

function toggleSelection(task) {
  useSelectionStore.getState().toggle(task.id);
}

export const SearchResults = memo(function SearchResults({
  tasks,
  commentsByTask,
  terms,
  query,
  onOpen,
}) {
  const { toggleDone } = useTaskActions();
  const isSelecting = useIsSelecting(SEARCH_SCOPE);
  const list = useRef(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms, query]);

  const renderItem = useCallback(
    ({ item }) => (
      <SearchResultRow
        task={item}
        comments={commentsByTask.get(item.id)}
        terms={terms}
        onPress={isSelecting ? toggleSelection : onOpen}
        onLongPress={isSelecting ? toggleSelection : startSelecting}
        onToggle={toggleDone}
      />
    ),
    [commentsByTask, terms, isSelecting, onOpen, toggleDone]
  );

  return <TaskFlashList ref={list} data={tasks} renderItem={renderItem} />;
});
