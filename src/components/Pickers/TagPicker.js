import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../../domain/limits';
import { toSingleLine } from '../../../domain/text/plainText';
import { useProjectTags } from '../../hooks/task/useProjectTags';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const MAX_SUGGESTION_COUNT = 40;

export function TagPicker({ projectId, tags, onToggle, onClose }) {
  const { t } = useTranslation('task');
  const projectTags = useProjectTags(projectId);
  const [text, setText] = useState('');

  const typedTag = toSingleLine(text.replace(/^[\s#@]+/, ''));
  const query = typedTag.toLowerCase();
  const matchesQuery = (tag) => tag.toLowerCase().includes(query);
  const suggestions = projectTags.filter(matchesQuery).slice(0, MAX_SUGGESTION_COUNT);
  const shownTags = [...new Set([...suggestions, ...tags.filter(matchesQuery)])];
  const existingTag = [...tags, ...projectTags].find((tag) => tag.toLowerCase() === query);
  const isFull = tags.length >= MAX_TAG_COUNT;

  function toggleTag(tag, isSelected) {
    onToggle(tag, isSelected);
    setText('');
  }

  function addTypedTag() {
    if (typedTag && !isFull) toggleTag(existingTag ?? typedTag, true);
  }

  function finishPicking() {
    addTypedTag();
    onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('fields.tags')}
      footer={<Button label={t('common:done')} onPress={finishPicking} />}>
      <TextField
        isLabelHidden
        icon="tag"
        label={t('tags.input')}
        hint={isFull && t('tags.limit', { count: MAX_TAG_COUNT })}
        autoFocus={projectTags.length === 0}
        autoCapitalize="none"
        maxLength={MAX_TAG_LENGTH}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
      />
      <ChipRow>
        {typedTag !== '' && !existingTag && (
          <Chip
            icon="plus"
            tone="primary"
            label={t('tags.create', { tag: typedTag })}
            disabled={isFull}
            onPress={addTypedTag}
          />
        )}
        {shownTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={tags.includes(tag) ? 'check' : undefined}
            isSelected={tags.includes(tag)}
            disabled={isFull && !tags.includes(tag)}
            onPress={() => toggleTag(tag, !tags.includes(tag))}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
