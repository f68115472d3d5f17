import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradePrompt } from '../Billing/UpgradePrompt';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FigureSheet } from './FigureSheet';
import { MemberTable } from './MemberTable';
import { QuadrantCard } from './QuadrantCard';
import { TotalsRow } from './TotalsRow';
import { TrendCard } from './TrendCard';

export function ReportBody({ report, selection }) {
  const { t } = useTranslation('reports');
  const [figure, setFigure] = useState(null);
  const { period, generatedAt, totals, byMember } = report;
  const { project, projects, proProjects } = selection;
  const openFigure = (fields) => setFigure({ period, projects, now: generatedAt, ...fields });

  return (
    <>
      <TotalsRow totals={totals} onOpenFigure={openFigure} />
      {Object.keys(byMember).length > 0 ? (
        <>
          <QuadrantCard totals={totals} project={project} onOpenFigure={openFigure} />
          <MemberTable byMember={byMember} projects={projects} onOpenFigure={openFigure} />
        </>
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="bar-chart-2"
            title={t('quiet.title')}
            message={t('quiet.message')}
          />
        </Card>
      )}
      {proProjects.length > 0 ? (
        <TrendCard selection={selection} onOpenFigure={openFigure} />
      ) : (
        <UpgradePrompt feature="reports" projectId={project?.id} />
      )}
      {figure && <FigureSheet figure={figure} totals={totals} onClose={() => setFigure(null)} />}
    </>
  );
}
