import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShortcuts } from '../../hooks/keyboard/useShortcuts';
import { useBulkEdit } from '../../hooks/selection/useBulkEdit';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsSelecting, useSelectionStore } from '../../store/selectionStore';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { DeadlinePicker } from '../Pickers/DeadlinePicker';
import { OwnerPicker } from '../Pickers/OwnerPicker';
import { QuadrantPicker } from '../Pickers/QuadrantPicker';
import { BarButton } from '../ui/BarButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { PinnedContent } from '../ui/PinnedContent';
import { Text } from '../ui/Text';

/** The bulk actions of the list named `scope`. `getTaskIds()` lists what Select all selects. */
export function SelectionBar({ scope, getTaskIds }) {
  return useIsSelecting(scope) && <ActiveSelectionBar getTaskIds={getTaskIds} />;
}

function ActiveSelectionBar({ getTaskIds }) {
  const { t } = useTranslation('matrix');
  const { colors, shadows } = useTheme();
  const { clear, selectAll } = useSelectionStore();
  const { tasks, project, updateSelected } = useBulkEdit();
  const [picker, setPicker] = useState(null);

  useHardwareBack(true, clear);
  useShortcuts([{ key: 'Escape', run: clear }]);
  useFocusEffect(useCallback(() => clear, [clear]));

  const areAllDone = tasks.length > 0 && tasks.every((task) => task.status === 'done');
  const pickerProps = { project, onClose: () => setPicker(null) };
  const actions = [
    { name: 'assign', icon: 'user', onPress: () => setPicker('owner') },
    { name: 'quadrant', icon: 'grid', onPress: () => setPicker('quadrant') },
    { name: 'deadline', icon: 'calendar', onPress: () => setPicker('deadline') },
    areAllDone
      ? { name: 'reopen', icon: 'rotate-ccw', onPress: () => updateSelected({ status: 'open' }) }
      : {
          name: 'complete',
          icon: 'check-circle',
          onPress: () => updateSelected({ status: 'done' }, 'selection.completed'),
        },
    {
      name: 'delete',
      icon: 'trash-2',
      color: 'danger',
      onPress: () => updateSelected({ deleted: true }, 'selection.deleted'),
    },
  ];

  return (
    <View style={styles.frame}>
      <View
        role="toolbar"
        aria-label={t('selection.label')}
        style={[
          styles.bar,
          shadows.card,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}>
        <View style={styles.summary}>
          <IconButton icon="x" label={t('selection.cancel')} onPress={clear} />
          <PinnedContent>
            <Text variant="card" aria-live="polite" style={styles.count}>
              {t('selection.count', { count: tasks.length })}
            </Text>
            <Button
              variant="link"
              label={t('selection.all')}
              onPress={() => selectAll(getTaskIds())}
            />
          </PinnedContent>
        </View>
        <View style={styles.actions}>
          {actions.map(({ name, ...actionProps }) => (
            <BarButton
              key={name}
              label={t(`selection.${name}`)}
              disabled={tasks.length === 0}
              {...actionProps}
            />
          ))}
        </View>
      </View>
      {picker === 'owner' && (
        <OwnerPicker {...pickerProps} onSelect={(ownerId) => updateSelected({ ownerId })} />
      )}
      {picker === 'quadrant' && (
        <QuadrantPicker {...pickerProps} onSelect={(quadrant) => updateSelected({ quadrant })} />
      )}
      {picker === 'deadline' && (
        <DeadlinePicker
          {...pickerProps}
          {...getInitialDeadline(tasks)}
          onSelect={(fields) => updateSelected(fields)}
        />
      )}
    </View>
  );
}

// Starting from an existing deadline also makes the picker offer to remove it.
function getInitialDeadline(tasks) {
  const { dueDay = null, deadline = null } = tasks.find((task) => task.deadline !== null) ?? {};
  return { dueDay, deadline };
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  bar: {
    width: '100%',
    maxWidth: 720,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  summary: { flexGrow: 1, flexBasis: 260, flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  actions: { flexGrow: 4, flexBasis: 290, flexDirection: 'row' },
});
