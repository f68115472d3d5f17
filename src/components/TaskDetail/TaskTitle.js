import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../../domain/limits';
import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useAutosavedLine } from '../../hooks/task/useAutosavedLine';
import { useMemberName } from '../../hooks/task/useMemberName';
import { formatDateTime } from '../../locales/format';
import { TOUCH_TARGET } from '../../theme/tokens';
import { TaskCheckbox } from '../Task/TaskCheckbox';
import { GrowingInput } from '../ui/GrowingInput';
import { Text } from '../ui/Text';

const CHECKBOX_SIZE = 26;
// At full size, a longer title pushes the task's fields off a small screen.
const MAX_FULL_SIZE_LENGTH = 80;

export function TaskTitle({ task, project, canEdit }) {
  const { t } = useTranslation('task');
  const { timezone } = useProfile();
  const now = useNow();
  const getMemberName = useMemberName(project);
  const { updateTask, toggleDone } = useTaskActions();
  const title = useAutosavedLine(task.title, (text) => updateTask(task.id, { title: text }));

  return (
    <View style={styles.row}>
      <TaskCheckbox
        task={task}
        size={CHECKBOX_SIZE}
        disabled={!canEdit}
        onToggle={toggleDone}
        style={styles.checkbox}
      />
      <View style={styles.column}>
        <GrowingInput
          isSingleParagraph
          variant={title.text.length > MAX_FULL_SIZE_LENGTH ? 'card' : 'title'}
          aria-label={t('fields.title')}
          aria-disabled={!canEdit}
          readOnly={!canEdit}
          scrollEnabled={false}
          maxLength={MAX_TITLE_LENGTH}
          placeholder={t('fields.title')}
          value={title.text}
          onChangeText={title.changeText}
          onBlur={title.endEditing}
          style={styles.input}
        />
        {title.text.trim() === '' && (
          <Text role="alert" variant="meta" color="danger">
            {t('titleRequired')}
          </Text>
        )}
        {Boolean(task.completedAt) && (
          <Text variant="meta" color="muted">
            {t('completed', {
              time: formatDateTime(task.completedAt, timezone, now),
              name: getMemberName(task.completedBy),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  checkbox: { marginLeft: (CHECKBOX_SIZE - TOUCH_TARGET) / 2 },
  column: { flex: 1 },
  input: { paddingTop: 7, paddingBottom: 8 },
});
