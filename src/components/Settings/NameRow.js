import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { nameSchema } from '../../../domain/schemas';
import { Button } from '../ui/Button';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

/**
 * Shows `name` and edits it in a sheet. `onSave(name, closeSheet)` closes the sheet once the name
 * is saved, so that a failure keeps the text.
 */
export function NameRow({ label, name, canEdit = true, isSaving, onSave, ...rowProps }) {
  const { t } = useTranslation('settings');
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState(null);
  const text = draft ?? name;
  const isValid = nameSchema.safeParse(text).success;

  function finishEditing() {
    setIsEditing(false);
    setDraft(null);
  }

  function saveName() {
    if (isValid) onSave(text.trim(), finishEditing);
  }

  return (
    <>
      <SettingsRow
        label={label}
        description={name}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
        {...rowProps}
      />
      <Sheet isVisible={isEditing} onClose={() => setIsEditing(false)} title={t('rename')}>
        <TextField
          autoFocus
          label={label}
          value={text}
          maxLength={MAX_NAME_LENGTH}
          error={!isValid && t('nameRequired')}
          returnKeyType="done"
          onChangeText={setDraft}
          onSubmitEditing={saveName}
        />
        <Button label={t('save')} disabled={!isValid} isLoading={isSaving} onPress={saveName} />
      </Sheet>
    </>
  );
}
