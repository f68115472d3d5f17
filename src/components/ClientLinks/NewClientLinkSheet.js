import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { useOperation } from '../../hooks/data/useOperation';
import { Button } from '../ui/Button';
import { CopyField } from '../ui/CopyField';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

function NewClientLinkForm({ projectId, onCreated, onDone }) {
  const { t } = useTranslation('clients');
  const [name, setName] = useState('');
  const [includesDiscussion, setIncludesDiscussion] = useState(false);
  const {
    mutate,
    data: link,
    isPending,
  } = useOperation('clientLinks.create', { onSuccess: onCreated });
  const createLink = () =>
    mutate({ projectId, name: name.trim() || t('defaultName'), includesDiscussion });

  if (link) {
    return (
      <>
        <CopyField label={t('create.link')} value={link.url} hint={t('create.warning')} />
        <Button label={t('done')} onPress={() => onDone()} />
      </>
    );
  }
  return (
    <>
      <TextField
        label={t('create.name')}
        hint={t('create.nameHint')}
        placeholder={t('defaultName')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <SettingsGroup>
        <SettingsRow
          icon="message-circle"
          label={t('create.discussion')}
          description={t('create.discussionHint')}
          isOn={includesDiscussion}
          onToggle={setIncludesDiscussion}
        />
      </SettingsGroup>
      <Button label={t('create.submit')} isLoading={isPending} onPress={createLink} />
    </>
  );
}

export function NewClientLinkSheet({ isVisible, onClose, ...formProps }) {
  const { t } = useTranslation('clients');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('create.title')}>
      <NewClientLinkForm onDone={onClose} {...formProps} />
    </Sheet>
  );
}
