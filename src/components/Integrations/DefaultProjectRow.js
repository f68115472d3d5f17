import { useTranslation } from 'react-i18next';

import { useInbox } from '../../hooks/capture/useInbox';
import { useEditableProjects } from '../../hooks/data/useEditableProjects';
import { useDefaultProject } from '../../hooks/integrations/useDefaultProject';
import { OptionRow } from '../Settings/OptionRow';

export function DefaultProjectRow() {
  const { t } = useTranslation('integrations');
  const { project, setProjectId } = useDefaultProject();
  const inbox = { id: useInbox().inboxId, name: t('capture:inbox.name') };
  const choices = [inbox, ...useEditableProjects().filter(({ isInbox }) => !isInbox)];

  return (
    <OptionRow
      icon="folder"
      label={t('defaultProject')}
      options={choices.map(({ id, name }) => ({ value: id, label: name }))}
      value={(project ?? inbox).id}
      onChange={setProjectId}
    />
  );
}
