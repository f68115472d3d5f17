import { useDeadlineLabel } from '../../hooks/useDeadlineLabel';
import { Chip } from '../ui/Chip';

export function DeadlineChip({ task, ...chipProps }) {
  const deadline = useDeadlineLabel(task);
  if (!deadline) return null;
  return (
    <Chip
      size="small"
      icon={task.repeat ? 'repeat' : undefined}
      label={deadline.label}
      tone={deadline.tone}
      {...chipProps}
    />
  );
}
