import { useTranslation } from 'react-i18next';

import { describeError } from '../../locales/describeError';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

/** Stands in for a group whose `state` is loading or has failed to load. */
export function PendingState({ state: { error, retry } }) {
  const { t } = useTranslation();
  if (!error) return <Skeleton count={1} height={68} />;
  return (
    <Notice
      tone="warning"
      message={describeError(error)}
      actionLabel={t('retry')}
      onAction={retry}
    />
  );
}
