import { useTranslation } from 'react-i18next';

import { useReportQuery } from '../../hooks/reports/useReportQuery';
import { useReportStore } from '../../store/reportStore';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { ReportCard } from './ReportCard';
import { TrendChart } from './TrendChart';

const TREND_METRICS = ['completed', 'created'];

export function TrendCard({ selection, onOpenFigure }) {
  const { t } = useTranslation('reports');
  const { trendMetric: metric, setTrendMetric } = useReportStore();
  const { input, project, proProjects, freeProjectCount } = selection;
  const { report, failure, reload } = useReportQuery('reports.getTrend', input);
  const title = t('joined', { first: t('trend.title'), second: project?.name ?? t('allProjects') });
  const openPeriod = (period) => onOpenFigure({ metric, period, projects: proProjects });

  return (
    <ReportCard title={title} subtitle={t(`trend.${input.unit}`)}>
      <ChipRow>
        {TREND_METRICS.map((option) => (
          <Chip
            key={option}
            label={t(`metrics.${option}`)}
            isSelected={option === metric}
            onPress={() => setTrendMetric(option)}
          />
        ))}
      </ChipRow>
      {report && <TrendChart points={report.points} metric={metric} onOpenPeriod={openPeriod} />}
      {!report && !failure && <Skeleton count={1} height={156} />}
      {!report && failure && (
        <Notice
          tone="neutral"
          message={t('trend.unavailable')}
          actionLabel={t('retry')}
          onAction={reload}
        />
      )}
      {freeProjectCount > 0 && (
        <Notice tone="neutral" message={t('omitted', { count: freeProjectCount })} />
      )}
    </ReportCard>
  );
}
