import { useTranslation } from 'react-i18next';

import { useReviewActionText } from '../../hooks/coaching/useReviewActionText';
import { useRow } from '../../hooks/data/useRow';
import { EmptyState } from '../ui/EmptyState';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { REVIEW_ACTION_ICONS } from './reviewIcons';

function ChangeRow({ taskId, action }) {
  const task = useRow('task', taskId);
  const describeAction = useReviewActionText(useRow('project', task?.projectId));
  if (!task) return null;
  return (
    <SettingsRow
      icon={REVIEW_ACTION_ICONS[action.type]}
      label={task.title}
      description={describeAction(action).result}
    />
  );
}

export function ReviewSummary({ changes }) {
  const { t } = useTranslation('coaching');
  const hasChanges = changes.length > 0;
  return (
    <>
      <EmptyState
        isCompact={hasChanges}
        icon="check"
        title={t('review.finished')}
        message={t('review.changeCount', { count: changes.length })}
      />
      {hasChanges && (
        <SettingsGroup title={t('review.whatChanged')}>
          {changes.map(({ taskId, action }) => (
            <ChangeRow key={taskId} taskId={taskId} action={action} />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
