import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenUpgrade } from '../../hooks/billing/useOpenUpgrade';
import { useOperation } from '../../hooks/data/useOperation';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useBlockers } from '../../hooks/gantt/useBlockers';
import { useOpenTask } from '../../hooks/useOpenTask';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { FieldBox } from '../ui/FieldBox';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BlockerPicker } from './BlockerPicker';

function AddBlockerChip({ task, ...chipProps }) {
  const { isPro } = useProjectAccess(task.projectId);
  const openUpgrade = useOpenUpgrade('gantt', task.projectId);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip {...chipProps} onPress={isPro ? () => setIsPicking(true) : openUpgrade} />
      {isPicking && <BlockerPicker task={task} onClose={() => setIsPicking(false)} />}
    </>
  );
}

function BlockerRow({ task, blocker, canRemove }) {
  const { t } = useTranslation('gantt');
  const openTask = useOpenTask();
  const removal = useOperation('gantt.removeBlocker');
  const isDone = blocker.status === 'done';
  return (
    <View style={styles.row}>
      <Touchable
        label={t('labelWithValue', { label: blocker.title, value: t(`status.${blocker.status}`) })}
        onPress={() => openTask(blocker.id)}
        style={styles.link}>
        <Icon name={isDone ? 'check-circle' : 'slash'} size={16} color="muted" />
        <Text
          color={isDone ? 'muted' : 'text'}
          numberOfLines={2}
          style={[styles.title, isDone && styles.done]}>
          {blocker.title}
        </Text>
      </Touchable>
      {canRemove && (
        <IconButton
          icon="x"
          iconSize={16}
          color="muted"
          label={t('waitsOn.remove', { title: blocker.title })}
          disabled={removal.isPending}
          onPress={() => removal.mutate({ taskId: task.id, blockerId: blocker.id })}
        />
      )}
    </View>
  );
}

/** The small form of the field, shown while `task` waits on nothing. */
export function WaitsOnChip({ task, canEdit }) {
  const { t } = useTranslation('gantt');
  const hasBlockers = useBlockers(task).length > 0;
  if (hasBlockers || !canEdit) return null;
  return <AddBlockerChip task={task} icon="git-merge" label={t('waitsOn.label')} />;
}

export function WaitsOnField({ task, canEdit }) {
  const { t } = useTranslation('gantt');
  const { isPro } = useProjectAccess(task.projectId);
  const blockers = useBlockers(task);
  if (blockers.length === 0) return null;

  return (
    <FieldBox label={t('waitsOn.label')}>
      <View>
        {blockers.map((blocker) => (
          <BlockerRow key={blocker.id} task={task} blocker={blocker} canRemove={canEdit && isPro} />
        ))}
        {canEdit && (
          <AddBlockerChip
            task={task}
            icon={isPro ? 'plus' : 'lock'}
            label={t(isPro ? 'waitsOn.add' : 'waitsOn.needsPro')}
            style={styles.add}
          />
        )}
      </View>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: 'transparent',
  },
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
  add: { alignSelf: 'flex-start' },
});
