import { useTranslation } from 'react-i18next';

import { useEngine } from '../../hooks/data/useEngine';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { Notice } from '../ui/Notice';

/** Shows `message` about a read-only project. The owner of an archived one can unarchive it here. */
export function ReadOnlyNotice({ projectId, message, ...noticeProps }) {
  const { t } = useTranslation('matrix');
  const engine = useEngine();
  const { readOnlyReason, isOwner } = useProjectAccess(projectId);
  if (readOnlyReason !== 'project_archived') {
    return <Notice icon="eye" message={message} {...noticeProps} />;
  }
  return (
    <Notice
      icon="archive"
      message={t('readOnly.project_archived')}
      actionLabel={isOwner && t('unarchive')}
      onAction={() => engine.update('project', projectId, { archived: false })}
      {...noticeProps}
    />
  );
}
