import { useTranslation } from 'react-i18next';

import { toDay } from '../../../domain/days';
import { useProfile } from '../../hooks/data/useProfile';
import { useToday } from '../../hooks/useToday';
import { formatAbsoluteDay, formatTime } from '../../locales/format';
import { BlockedChip } from '../Gantt/BlockedChip';
import { DeadlineChip } from '../Task/DeadlineChip';
import { Chip } from '../ui/Chip';

function CompletedChip({ completedAt }) {
  const { t } = useTranslation('matrix');
  const { timezone } = useProfile();
  const today = useToday();
  const day = toDay(completedAt, timezone);
  const when = day === today ? formatTime(completedAt, timezone) : formatAbsoluteDay(day, today);
  return <Chip size="small" tone="success" label={t('doneAt', { when })} />;
}

export function MatrixRowChips({ task }) {
  if (task.completedAt !== null) return <CompletedChip completedAt={task.completedAt} />;
  return (
    <>
      {task.deadline !== null && <DeadlineChip task={task} />}
      {task.blockedBy.length > 0 && <BlockedChip task={task} />}
    </>
  );
}
