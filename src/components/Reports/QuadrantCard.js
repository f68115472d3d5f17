import { useTranslation } from 'react-i18next';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { useTheme } from '../../theme/ThemeContext';
import { BarChart } from '../Charts/BarChart';
import { ReportCard } from './ReportCard';

const EMPTY_CHART_HEIGHT = 8;

export function QuadrantCard({ totals, project, onOpenFigure }) {
  const { t } = useTranslation('reports');
  const { quadrants } = useTheme();
  const getQuadrantName = useQuadrantName(project);
  const bars = QUADRANTS.map((quadrant) => ({
    key: quadrant,
    label: getQuadrantName(quadrant),
    value: totals.completedByQuadrant[quadrant],
    color: quadrants[quadrant].ink,
  }));

  return (
    <ReportCard title={t('byQuadrant')}>
      <BarChart
        bars={bars}
        height={totals.completed === 0 ? EMPTY_CHART_HEIGHT : undefined}
        onPressBar={({ key, label }) => onOpenFigure({ metric: 'completed', quadrant: key, label })}
      />
    </ReportCard>
  );
}
