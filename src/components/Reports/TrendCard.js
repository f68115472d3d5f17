import { useTranslation } from 'react-i18next';

import { useReportQuery } from '../../hooks/reports/useReportQuery';
import { useLayout } from '../../hooks/useLayout';
import { formatDay } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { BarChart } from '../Charts/BarChart';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { formatPeriod, formatPeriodTick } from './formatPeriod';
import { ReportCard } from './ReportCard';

function TrendChart({ points, onOpenPeriod }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const bars = points.map(({ period, completed }) => ({
    key: period.firstDay,
    period,
    label: formatPeriodTick(period, isWide),
    accessibilityLabel: t('labelWithValue', { label: formatPeriod(period), value: completed }),
    value: completed,
    color: colors.primary,
  }));
  const from = formatDay(points[0].period.firstDay, 'withYear');
  const to = formatDay(points.at(-1).period.lastDay, 'withYear');

  return (
    <>
      <BarChart bars={bars} height={96} onPressBar={({ period }) => onOpenPeriod(period)} />
      <Text variant="meta" color="muted" align="center">
        {t('dayRange', { from, to })}
      </Text>
    </>
  );
}

export function TrendCard({ selection, onOpenFigure }) {
  const { t } = useTranslation('reports');
  const { input, project, proProjects, freeProjectCount } = selection;
  const { report, failure, reload } = useReportQuery('reports.getTrend', input);
  const title = t('joined', { first: t('trend.title'), second: project?.name ?? t('allProjects') });
  const openPeriod = (period) =>
    onOpenFigure({ metric: 'completed', period, projects: proProjects });

  return (
    <ReportCard title={title} subtitle={t(`trend.${input.unit}`)}>
      {report && <TrendChart points={report.points} onOpenPeriod={openPeriod} />}
      {!report && !failure && <Skeleton count={1} height={168} />}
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
