import { describeError } from '../../locales/describeError';
import { RetryRow } from '../Settings/RetryRow';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Skeleton } from '../ui/Skeleton';

/** Stands in for a group whose `state` is loading or has failed to load. */
export function PendingState({ state: { error, retry }, title, label }) {
  if (!error) return <Skeleton count={1} height={68} />;
  return (
    <SettingsGroup title={title}>
      <RetryRow label={label} description={describeError(error)} onRetry={retry} />
    </SettingsGroup>
  );
}
