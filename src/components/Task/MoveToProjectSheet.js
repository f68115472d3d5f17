import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useEditableProjects } from '../../hooks/data/useEditableProjects';
import { useOperation } from '../../hooks/data/useOperation';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { showToast } from '../../services/toast';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { getProjectIcon } from '../Project/projectIcon';
import { EmptyState } from '../ui/EmptyState';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** `onMoved` runs once the sheet has unmounted, because an open sheet holds the keyboard focus. */
export function MoveToProjectSheet({ task, onMoved, onClose }) {
  const { t } = useTranslation('matrix');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const projects = useEditableProjects().filter(({ id }) => id !== task.projectId);
  // Set before the response, since the task can leave the device first and unmount this sheet.
  const isMovedRef = useRef(false);
  const move = useOperation('tasks.move', {
    onSuccess(_result, { projectId }) {
      const name = projects.find(({ id }) => id === projectId)?.name;
      showToast({ message: t('movedTo', { name }) });
    },
    onSettled(_result, error) {
      isMovedRef.current = !error;
      onClose();
    },
  });

  const reportMove = useEffectEvent(() => {
    if (isMovedRef.current) onMoved?.();
  });
  useEffect(() => () => reportMove(), []);

  function moveTask(projectId) {
    isMovedRef.current = true;
    move.mutate({ taskId: task.id, projectId });
  }

  return (
    <Sheet isVisible onClose={onClose} title={t('moveToProject.title')}>
      {projects.length === 0 ? (
        <EmptyState isCompact icon="folder" message={t('moveToProject.empty')} />
      ) : (
        <Text color="muted">{t('moveToProject.message')}</Text>
      )}
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('moveToProject.offline')} />}
      <View style={styles.list}>
        {projects.map((project) => (
          <MenuRow
            key={project.id}
            icon={getProjectIcon(project)}
            label={project.name}
            disabled={!isOnline || move.isPending}
            trailing={
              move.isPending &&
              move.variables.projectId === project.id && <ActivityIndicator color={colors.link} />
            }
            onPress={() => moveTask(project.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
});
