import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { MemberTable } from './MemberTable';
import { QuadrantCard } from './QuadrantCard';
import { TotalsRow } from './TotalsRow';

export function ReportFigures({ report: { totals, byMember }, selection, onOpenFigure }) {
  const { t } = useTranslation('reports');
  return (
    <>
      <TotalsRow totals={totals} onOpenFigure={onOpenFigure} />
      {Object.keys(byMember).length > 0 ? (
        <>
          <QuadrantCard totals={totals} project={selection.project} onOpenFigure={onOpenFigure} />
          <MemberTable
            byMember={byMember}
            projects={selection.projects}
            onOpenFigure={onOpenFigure}
          />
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
    </>
  );
}
