import { useTranslation } from 'react-i18next';

import { describeError } from '../../locales/describeError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      title={t('loadFailed')}
      message={describeError(error)}
      actionLabel={t('retry')}
      onAction={onRetry}
      {...emptyStateProps}
    />
  );
}
