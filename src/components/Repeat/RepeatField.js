import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRepeat } from '../../locales/describeRepeat';
import { Chip } from '../ui/Chip';
import { RepeatSheet } from './RepeatSheet';

export function RepeatField({ task, canEdit }) {
  const { t } = useTranslation('capture');
  const [isEditing, setIsEditing] = useState(false);
  if (!task.repeat && !canEdit) return null;

  const label = t('repeat.title');
  const value = task.repeat && describeRepeat(task.repeat);
  return (
    <>
      <Chip
        icon="repeat"
        label={value ?? label}
        accessibilityLabel={value ? t('common:labelWithValue', { label, value }) : label}
        tone={value ? 'primary' : 'neutral'}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <RepeatSheet task={task} onClose={() => setIsEditing(false)} />}
    </>
  );
}
