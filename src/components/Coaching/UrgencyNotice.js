import { useTranslation } from 'react-i18next';

import { isBecomingUrgent } from '../../../domain/coaching/urgency';
import { useUrgency } from '../../hooks/coaching/useUrgency';
import { useNow } from '../../hooks/data/useNow';
import { Notice } from '../ui/Notice';

function UrgencyReason({ task }) {
  const { t } = useTranslation('coaching');
  const { canEdit, reason, moveLabel, moveTask, keepTask } = useUrgency(task);
  const actionProps = canEdit && {
    actionLabel: moveLabel,
    onAction: moveTask,
    onDismiss: keepTask,
  };
  return (
    <Notice
      tone="warning"
      icon="trending-up"
      title={t('urgency.title')}
      message={reason}
      {...actionProps}
    />
  );
}

export function UrgencyNotice({ task }) {
  return isBecomingUrgent(task, useNow()) ? <UrgencyReason task={task} /> : null;
}
