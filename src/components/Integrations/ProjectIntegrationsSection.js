import { useTranslation } from 'react-i18next';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useCredential } from '../../hooks/integrations/useCredential';
import { ChannelGroup } from './ChannelGroup';
import { CredentialGroup } from './CredentialGroup';
import { DefaultProjectRow } from './DefaultProjectRow';
import { FeedGroup } from './FeedGroup';

export function ProjectIntegrationsSection({ project }) {
  const { t } = useTranslation('integrations');
  const { canEdit, isOwner } = useProjectAccess(project.id);
  const emailState = useCredential('email_in');
  return (
    <>
      {canEdit && (
        <CredentialGroup title={t('title')} topic="email" state={emailState}>
          <DefaultProjectRow />
        </CredentialGroup>
      )}
      <FeedGroup
        title={canEdit ? undefined : t('title')}
        projectId={project.id}
        label={t('calendar.name')}
        description={t('calendar.projectDescription')}
      />
      {isOwner && project.visibility === 'shared' && <ChannelGroup projectId={project.id} />}
    </>
  );
}
