import { useTranslation } from 'react-i18next';

import { listChecklistItems } from '../../../domain/tasks/checklist';
import { planPlacement } from '../../../domain/tasks/positions';
import { createId } from '../../services/ids';
import { useTaskActions } from '../data/useTaskActions';

/** The task's checklist in order. Each action changes only its own items, so edits merge. */
export function useChecklist(task) {
  const { t } = useTranslation('task');
  const { updateTask, updateTasksWithUndo } = useTaskActions();
  const items = listChecklistItems(task);

  const updateItem = (id, fields) => updateTask(task.id, { checklist: { [id]: fields } });

  function addItem(text) {
    updateItem(createId(), { text, done: false, position: (items.at(-1)?.position ?? 0) + 1 });
  }

  function moveItem(itemId, index) {
    const previousItem = items.filter((item) => item.id !== itemId)[index - 1];
    const placements = planPlacement(items, itemId, previousItem?.id ?? null);
    const checklist = Object.fromEntries(placements.map(({ id, position }) => [id, { position }]));
    updateTask(task.id, { checklist });
  }

  function removeItem(itemId) {
    const fields = { checklist: { [itemId]: null } };
    updateTasksWithUndo([{ id: task.id, fields }], t('checklist.removed'));
  }

  return { items, addItem, updateItem, moveItem, removeItem };
}
