import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskActions } from '../../hooks/data/useTaskActions';
import { TagPicker } from '../Pickers/TagPicker';
import { Chip } from '../ui/Chip';

export function TagChips({ task, canEdit }) {
  const { t } = useTranslation('task');
  const { updateTask } = useTaskActions();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = canEdit ? () => setIsPicking(true) : undefined;

  return (
    <>
      {task.tags.map((tag) => (
        <Chip
          key={tag}
          icon="tag"
          tone="primary"
          label={tag}
          accessibilityLabel={t('tags.named', { tag })}
          onPress={openPicker}
        />
      ))}
      {canEdit && task.tags.length === 0 && (
        <Chip icon="tag" label={t('fields.tags')} onPress={openPicker} />
      )}
      {isPicking && (
        <TagPicker
          projectId={task.projectId}
          tags={task.tags}
          onToggle={(tag, isSelected) => updateTask(task.id, { tags: { [tag]: isSelected } })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
