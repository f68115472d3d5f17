import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useDueSoonTasks } from '../../hooks/home/useHomeTasks';
import { isFetchingProjects } from '../../hooks/sync/useIsLoadingAccount';
import { useDeadlineLabel } from '../../hooks/useDeadlineLabel';
import { useLayout } from '../../hooks/useLayout';
import { useOpenTask } from '../../hooks/useOpenTask';
import { createContextMenuHandler } from '../../store/taskMenuStore';
import { radius, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

const CARD_WIDTH = 150;
// With large text, the edge of the next card must still show that the strip scrolls.
const MAX_CARD_WIDTH = 260;

function getCardLayout(cardWidth, index) {
  const length = cardWidth + spacing.md;
  return { length, offset: spacing.gutter + length * index, index };
}

const DueSoonCard = memo(function DueSoonCard({ task, width, onOpen }) {
  const { project, canEdit } = useProjectAccess(task.projectId);
  const { label, tone } = useDeadlineLabel(task);
  return (
    <Card
      testID="due-soon-card"
      onPress={() => onOpen(task.id)}
      onContextMenu={canEdit ? createContextMenuHandler(task.id) : undefined}
      style={[styles.card, { width }]}>
      <Chip
        size="small"
        label={label}
        tone={tone === 'neutral' ? 'primary' : tone}
        style={styles.chip}
      />
      <Text variant="row" weight="bold" numberOfLines={2} style={styles.title}>
        {task.title}
      </Text>
      <Text variant="meta" color="muted" numberOfLines={1}>
        {project?.name}
      </Text>
    </Card>
  );
});

export function DueSoonStrip() {
  const { t } = useTranslation('home');
  const { isWide } = useLayout();
  const cardWidth = Math.min(CARD_WIDTH * useWindowDimensions().fontScale, MAX_CARD_WIDTH);
  const tasks = useDueSoonTasks();
  const isFetching = useSyncStatus(isFetchingProjects);
  const openTask = useOpenTask();
  return (
    <>
      <SectionTitle title={t('dueSoon.title')} />
      {tasks.length === 0 ? (
        <Text color="muted">{t(isFetching ? 'loading' : 'dueSoon.empty')}</Text>
      ) : (
        <FlatList
          horizontal
          data={tasks}
          renderItem={({ item }) => <DueSoonCard task={item} width={cardWidth} onOpen={openTask} />}
          getItemLayout={(_tasks, index) => getCardLayout(cardWidth, index)}
          initialNumToRender={6}
          windowSize={3}
          showsHorizontalScrollIndicator={isWide}
          style={[styles.strip, !isWide && styles.edgeToEdge]}
          contentContainerStyle={!isWide && styles.stripContent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  edgeToEdge: { marginHorizontal: -spacing.gutter },
  stripContent: { paddingLeft: spacing.gutter, paddingRight: spacing.md },
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    marginRight: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.task,
  },
  chip: { alignSelf: 'flex-start', marginBottom: 2 },
  title: { flexGrow: 1 },
});
