import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOverdue } from '../../../domain/tasks/deadlines';
import { STATUSES } from '../../../domain/tasks/states';
import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useMemberName } from '../../hooks/task/useMemberName';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { formatDateTime, formatRelativeDay } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { DeadlinePicker } from '../Pickers/DeadlinePicker';
import { OwnerPicker } from '../Pickers/OwnerPicker';
import { QuadrantPicker } from '../Pickers/QuadrantPicker';
import { SelectField } from '../Pickers/SelectField';
import { QuadrantChip } from '../Task/QuadrantChip';
import { Avatar } from '../ui/Avatar';
import { FieldBox } from '../ui/FieldBox';
import { Text } from '../ui/Text';

function OwnerValue({ ownerId, project }) {
  const { t } = useTranslation('common');
  const getMemberName = useMemberName(project);
  const owner = project.members[ownerId];
  return (
    <View style={styles.value}>
      {owner && <Avatar name={owner.displayName} size={22} />}
      <Text
        variant="bodyLarge"
        color={owner ? 'text' : 'muted'}
        numberOfLines={2}
        style={styles.field}>
        {owner ? getMemberName(ownerId) : t('noOwner')}
      </Text>
    </View>
  );
}

function DeadlineField({ task, ...fieldProps }) {
  const { t } = useTranslation('task');
  const { timezone } = useProfile();
  const now = useNow();
  const today = useToday();
  const isLate = isOverdue(task, now);
  return (
    <FieldBox
      label={t(isLate ? 'fields.overdue' : 'fields.deadline')}
      placeholder={t('dates.noDeadline')}
      {...fieldProps}>
      {task.deadline === null ? null : (
        <Text variant="bodyLarge" color={isLate ? 'danger' : 'text'}>
          {task.dueDay
            ? formatRelativeDay(task.dueDay, today)
            : formatDateTime(task.deadline, timezone, now)}
        </Text>
      )}
    </FieldBox>
  );
}

export function TaskFields({ task, project, canEdit }) {
  const { t } = useTranslation('task');
  const { updateTask } = useTaskActions();
  const [openField, setOpenField] = useState(null);
  const fieldStyle = [styles.field, useLayout().hasLargeText && styles.fullWidth];

  const getFieldProps = (name) => ({
    disabled: !canEdit,
    onPress: () => setOpenField(name),
    style: fieldStyle,
  });
  const getPickerProps = (name) => ({
    isVisible: canEdit && openField === name,
    onClose: () => setOpenField(null),
  });

  return (
    <>
      <View style={styles.grid}>
        <FieldBox label={t('fields.quadrant')} {...getFieldProps('quadrant')}>
          <View style={styles.value}>
            <QuadrantChip
              quadrant={task.quadrant}
              project={project}
              size="regular"
              style={styles.chip}
            />
          </View>
        </FieldBox>
        <FieldBox label={t('fields.owner')} {...getFieldProps('owner')}>
          <OwnerValue ownerId={task.ownerId} project={project} />
        </FieldBox>
        <DeadlineField task={task} {...getFieldProps('deadline')} />
        <SelectField
          label={t('fields.status')}
          options={STATUSES.map((value) => ({ value, label: t(`common:status.${value}`) }))}
          value={task.status}
          onChange={(status) => updateTask(task.id, { status })}
          disabled={!canEdit}
          style={fieldStyle}
        />
      </View>

      <QuadrantPicker
        {...getPickerProps('quadrant')}
        project={project}
        quadrant={task.quadrant}
        onSelect={(quadrant) => updateTask(task.id, { quadrant })}
      />
      <DeadlinePicker
        {...getPickerProps('deadline')}
        dueDay={task.dueDay}
        deadline={task.deadline}
        onSelect={(fields) => updateTask(task.id, fields)}
      />
      {/* Mounted only while open, because it counts every task on the device. */}
      {openField === 'owner' && (
        <OwnerPicker
          {...getPickerProps('owner')}
          project={project}
          ownerId={task.ownerId}
          onSelect={(ownerId) => updateTask(task.id, { ownerId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { minWidth: 0, flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  value: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  chip: { minHeight: 22, paddingHorizontal: spacing.md, borderRadius: 8 },
});
