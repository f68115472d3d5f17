import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  appendLink,
  guessLinkName,
  normalizeLinkUrl,
} from '../../../domain/integrations/documentLinks';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/limits';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const BLANK_FORM = { url: '', name: '', error: undefined };

export function AddLinkChip({ task }) {
  const { t } = useTranslation('integrations', { keyPrefix: 'links' });
  const { updateTask } = useTaskActions();
  const [isVisible, setIsVisible] = useState(false);
  const [form, setForm] = useState(BLANK_FORM);

  function submitLink() {
    const url = normalizeLinkUrl(form.url);
    if (!url) return setForm({ ...form, error: t('invalidUrl') });
    const notes = appendLink(task.notes, { url, name: form.name.trim() });
    if (notes.length > MAX_NOTES_LENGTH) return setForm({ ...form, error: t('notesFull') });

    updateTask(task.id, { notes }, { baseNotes: task.notes });
    setIsVisible(false);
    setForm(BLANK_FORM);
  }

  return (
    <>
      <Chip
        icon="link"
        label={t('chip')}
        accessibilityLabel={t('add')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title={t('add')}>
        <TextField
          autoFocus
          label={t('url')}
          value={form.url}
          error={form.error}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(url) => setForm({ ...form, url, error: undefined })}
          onSubmitEditing={submitLink}
        />
        <TextField
          label={t('name')}
          placeholder={guessLinkName(form.url)}
          value={form.name}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={(name) => setForm({ ...form, name })}
          onSubmitEditing={submitLink}
        />
        <Button label={t('submit')} onPress={submitLink} />
      </Sheet>
    </>
  );
}
