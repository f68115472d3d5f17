import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatPeriod } from '../components/Reports/formatPeriod';
import { ReportBody } from '../components/Reports/ReportBody';
import { ReportControls } from '../components/Reports/ReportControls';
import { ReportStatus } from '../components/Reports/ReportStatus';
import { WorkloadCard } from '../components/Reports/WorkloadCard';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useReportExport } from '../hooks/reports/useReportExport';
import { useReportQuery } from '../hooks/reports/useReportQuery';
import { useReportSelection } from '../hooks/reports/useReportSelection';

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const selection = useReportSelection();
  const summary = useReportQuery('reports.getSummary', selection.input);
  const { exportReport, isExporting } = useReportExport(selection);

  if (selection.allProjects.length === 0 && summary.report) {
    return (
      <Screen isScrollable header={<ScreenHeader title={t('title')} />}>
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
        first: formatPeriod(summary.report?.period ?? selection.period),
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
    <Screen isScrollable header={header}>
      <ReportControls selection={selection} />
      <ReportStatus {...summary} />
      {summary.report && <ReportBody report={summary.report} selection={selection} />}
      <WorkloadCard projects={selection.projects} project={selection.project} />
    </Screen>
  );
}
