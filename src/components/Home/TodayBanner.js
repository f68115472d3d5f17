import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useTodayCounts } from '../../hooks/home/useHomeTasks';
import { isFetchingProjects } from '../../hooks/sync/useIsLoadingAccount';
import { GradientBanner } from '../ui/GradientBanner';
import { ProgressRing } from '../ui/ProgressRing';
import { Skeleton } from '../ui/Skeleton';

export function TodayBanner() {
  const { t } = useTranslation('home');
  const { remainingCount, overdueCount, doneCount } = useTodayCounts();
  const isFetching = useSyncStatus(isFetchingProjects);
  if (isFetching && remainingCount === 0) return <Skeleton count={1} height={92} />;

  const totalCount = remainingCount + doneCount;
  const details = [
    overdueCount > 0 && t('banner.overdue', { count: overdueCount }),
    doneCount > 0 && t('banner.done', { count: doneCount }),
  ].filter(Boolean);
  const idleTitle = t(doneCount > 0 ? 'banner.allDone' : 'banner.nothingDue');
  const hint = t(remainingCount > 0 ? 'banner.startHint' : 'banner.idleHint');

  return (
    <GradientBanner
      titleVariant="title"
      title={remainingCount > 0 ? t('banner.remaining', { count: remainingCount }) : idleTitle}
      message={details.join(' · ') || hint}
      trailing={<ProgressRing progress={totalCount > 0 ? doneCount / totalCount : 0} />}
    />
  );
}
