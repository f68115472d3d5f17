import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { formatDateTime } from '../../locales/format';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

/** The loading, offline and error states of the result of useReportQuery. */
export function ReportStatus({ report, failure, error, reload }) {
  const { t } = useTranslation('reports');
  const { timezone } = useProfile();
  const now = useNow();

  if (!failure) return report ? null : <Skeleton count={3} height={132} />;
  if (report) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off"
        message={t(`stale.${failure}`, { time: formatDateTime(report.generatedAt, timezone, now) })}
        actionLabel={t('retry')}
        onAction={failure === 'failed' ? reload : undefined}
      />
    );
  }
  if (failure === 'failed') return <ErrorState error={error} onRetry={reload} />;
  return <EmptyState icon="cloud-off" title={t('offline.title')} message={t('offline.message')} />;
}
