import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useChartRows } from '../../hooks/gantt/useChartRows';
import { useToday } from '../../hooks/useToday';
import { openQuickAdd } from '../../store/quickAddStore';
import { spacing } from '../../theme/tokens';
import { ProGate } from '../Billing/ProGate';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { GanttChart } from './GanttChart';

export function ProjectGantt(props) {
  return (
    <ProGate feature="gantt" projectId={props.project.id} style={styles.inset}>
      <GanttContent {...props} />
    </ProGate>
  );
}

function GanttContent({ project, filter, emptyReason }) {
  const { t } = useTranslation('gantt');
  const today = useToday();
  const { canEdit } = useProjectAccess(project.id);
  const chart = useChartRows(filter);

  if (chart.rows.length > 0) return <GanttChart {...chart} project={project} canEdit={canEdit} />;
  if (emptyReason === 'loading') return <Skeleton style={styles.inset} />;
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon="align-left"
        title={t(`empty.${emptyReason}.title`)}
        message={t(`empty.${emptyReason}.message`)}
        actionLabel={canEdit && emptyReason === 'noTasks' && t('empty.action')}
        onAction={() => openQuickAdd({ projectId: project.id, dueDay: today })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter },
  empty: { flexGrow: 1 },
});
