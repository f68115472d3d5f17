import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '../../hooks/capture/useInbox';
import { useEditableProjects } from '../../hooks/data/useEditableProjects';
import { useDefaultProject } from '../../hooks/integrations/useDefaultProject';
import { OptionSheet } from '../ui/OptionSheet';
import { SettingsRow } from '../ui/SettingsRow';

export function DefaultProjectRow() {
  const { t } = useTranslation('integrations');
  const { project, setProjectId } = useDefaultProject();
  const [isChoosing, setIsChoosing] = useState(false);
  const inbox = { id: useInbox().inboxId, name: t('capture:inbox.name') };
  const choices = [inbox, ...useEditableProjects().filter(({ isInbox }) => !isInbox)];
  const current = project ?? inbox;

  return (
    <>
      <SettingsRow
        icon="folder"
        label={t('defaultProject')}
        valueText={current.name}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('defaultProject')}
        options={choices.map(({ id, name }) => ({ value: id, label: name }))}
        value={current.id}
        onChange={setProjectId}
      />
    </>
  );
}
