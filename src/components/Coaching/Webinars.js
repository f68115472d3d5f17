import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useOperationQuery } from '../../hooks/data/useOperationQuery';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { WebinarCard } from './WebinarCard';

const GROUPS = ['upcoming', 'recorded'];

export function Webinars() {
  const { t } = useTranslation('coaching');
  const { data, error, refetch } = useOperationQuery('coaching.listWebinars', {});
  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={160} />;

  const groups = GROUPS.filter((group) => data[group].length > 0);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="video"
        title={t('webinars.emptyTitle')}
        message={t('webinars.emptyMessage')}
      />
    );
  }
  return groups.map((group) => (
    <Fragment key={group}>
      <SectionTitle title={t(`webinars.${group}`)} />
      {data[group].map((webinar) => (
        <WebinarCard
          key={webinar.id}
          webinar={webinar}
          isRecorded={group === 'recorded'}
          onRegistrationChange={refetch}
        />
      ))}
    </Fragment>
  ));
}
