import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { draftTaskFromText } from '../../../domain/integrations/sharedText';
import { fitTaskText } from '../../../domain/tasks/fitTaskText';
import { useAttachFiles } from '../../hooks/attachments/useAttachFiles';
import { useEngine } from '../../hooks/data/useEngine';
import { useDefaultProject } from '../../hooks/integrations/useDefaultProject';
import { formatFileSize } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { FieldBox } from '../ui/FieldBox';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { LazyQuickAddForm } from './LazyQuickAddForm';

const PREVIEW_LINE_COUNT = 8;

function createDraft(text, files) {
  const { title, notes } = draftTaskFromText(text);
  return fitTaskText({ title: title || (files[0]?.name ?? ''), notes });
}

/** Asks before making a task of `text` and `files`, which come from outside the app. */
export function AddTaskPrompt({ text, files = [], notice, onFinished }) {
  const { t } = useTranslation('integrations');
  const engine = useEngine();
  const navigation = useNavigation();
  const attachFiles = useAttachFiles();
  const { project } = useDefaultProject();
  const [draft] = useState(() => createDraft(text, files));
  const [title, setTitle] = useState(draft.title);

  async function addContent(taskId) {
    if (draft.notes) engine.update('task', taskId, { notes: draft.notes });
    draft.comments.forEach((body, index) => {
      // Comments created in the same millisecond sort by id.
      const id = `${taskId}-${String(index).padStart(3, '0')}`;
      engine.create('comment', { id, taskId, body });
    });
    navigation.dispatch(StackActions.replace('Task', { taskId }));
    if (files.length > 0) await attachFiles(taskId, files);
    onFinished?.();
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader hasBack title={t(draft.title ? 'addTask.title' : 'addTask.blankTitle')} />
      }>
      {notice}
      <Card style={styles.form}>
        <LazyQuickAddForm
          key={project?.id}
          text={title}
          onChangeText={setTitle}
          defaults={{ projectId: project?.id }}
          onCreated={addContent}
        />
      </Card>
      {draft.notes !== '' && (
        <FieldBox label={t('addTask.notes')}>
          <Text numberOfLines={PREVIEW_LINE_COUNT}>{draft.notes}</Text>
        </FieldBox>
      )}
      {files.length > 0 && (
        <FieldBox label={t('addTask.files')}>
          {files.map(({ uri, name, sizeBytes }) => (
            <Text key={uri} numberOfLines={1} ellipsizeMode="middle">
              {name} · {formatFileSize(sizeBytes)}
            </Text>
          ))}
        </FieldBox>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
