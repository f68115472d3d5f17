import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradePrompt } from '../components/Billing/UpgradePrompt';
import { WeeklyReviewBanner } from '../components/Coaching/WeeklyReviewBanner';
import { QuickAddButton } from '../components/QuickAdd/QuickAddButton';
import { FigureSheet } from '../components/Reports/FigureSheet';
import { formatPeriod } from '../components/Reports/formatPeriod';
import { ReportControls } from '../components/Reports/ReportControls';
import { ReportFigures } from '../components/Reports/ReportFigures';
import { ReportStatus } from '../components/Reports/ReportStatus';
import { TrendCard } from '../components/Reports/TrendCard';
import { WorkloadCard } from '../components/Reports/WorkloadCard';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { useReportExport } from '../hooks/reports/useReportExport';
import { useReportQuery } from '../hooks/reports/useReportQuery';
import { useReportSelection } from '../hooks/reports/useReportSelection';

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const selection = useReportSelection();
  const summary = useReportQuery('reports.getSummary', selection.input);
  const { exportReport, isExporting } = useReportExport(selection);
  const isProjectListCurrent = useSyncStatus(({ isCurrent }) => isCurrent);
  const [figure, setFigure] = useState(null);
  const { report } = summary;

  function openFigure(fields) {
    const { period, generatedAt } = report;
    setFigure({ period, now: generatedAt, projects: selection.projects, ...fields });
  }

  if (isProjectListCurrent && selection.allProjects.length === 0) {
    return (
      <Screen
        isScrollable
        header={<ScreenHeader title={t('title')} />}
        overlay={<QuickAddButton />}>
        <EmptyState
          icon="bar-chart-2"
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={() => navigation.navigate('Home')}
        />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={t('joined', {
        first: formatPeriod(report?.period ?? selection.period),
        second: selection.project?.name ?? t('allProjects'),
      })}
      actions={
        <IconButton
          icon="download"
          variant="outlined"
          label={t('export')}
          disabled={isExporting}
          onPress={exportReport}
        />
      }
    />
  );

  return (
    <Screen isScrollable header={header} overlay={<QuickAddButton />}>
      <ReportControls selection={selection} />
      <ReportStatus {...summary} />
      {report && <ReportFigures report={report} selection={selection} onOpenFigure={openFigure} />}
      <WeeklyReviewBanner />
      <WorkloadCard projects={selection.projects} project={selection.project} />
      {selection.proProjects.length > 0 ? (
        <TrendCard selection={selection} onOpenFigure={setFigure} />
      ) : (
        report && <UpgradePrompt feature="reports" projectId={selection.project?.id} />
      )}
      {figure && <FigureSheet figure={figure} onClose={() => setFigure(null)} />}
    </Screen>
  );
}
