import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { nameSchema } from '../../../domain/schemas';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export function SaveFilterSheet({ onSave, onClose }) {
  const { t } = useTranslation('search');
  const [name, setName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isNameValid = nameSchema.safeParse(name).success;

  function submitName() {
    setWasSubmitted(true);
    if (!isNameValid) return;
    onClose();
    onSave(name.trim());
  }

  return (
    <Sheet isVisible onClose={onClose} title={t('saved.save')}>
      <TextField
        autoFocus
        label={t('saved.name')}
        hint={t('saved.hint')}
        error={wasSubmitted && !isNameValid && t('saved.nameRequired')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label={t('save')} onPress={submitName} />
    </Sheet>
  );
}
