import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProjectUnavailable } from '../components/Project/ProjectUnavailable';
import { QuadrantRow } from '../components/Transfer/QuadrantRow';
import { TransferScreen } from '../components/Transfer/TransferScreen';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { SettingsGroup } from '../components/ui/SettingsGroup';
import { TextField } from '../components/ui/TextField';
import { useProjectAccess } from '../hooks/data/useProjectAccess';
import { usePasteTasks } from '../hooks/transfer/usePasteTasks';
import { useGoBack } from '../hooks/useGoBack';

export function PasteTasksScreen({ route, navigation }) {
  const { t } = useTranslation('transfer');
  const { projectId } = route.params;
  const { project, canEdit } = useProjectAccess(projectId);
  const goBack = useGoBack();
  const form = usePasteTasks(projectId, () => navigation.isFocused() && goBack());
  if (!project) return <ProjectUnavailable />;

  const footer = (
    <Button
      label={t('paste.submit', { count: form.taskCount })}
      disabled={!canEdit || form.taskCount === 0}
      isLoading={form.isPending}
      onPress={form.submit}
    />
  );

  return (
    <TransferScreen title={t('paste.title')} subtitle={project.name} footer={footer}>
      {!canEdit && <Notice icon="lock" message={t('paste.readOnly')} />}
      <TextField
        multiline
        autoFocus={canEdit}
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        hint={t('paste.hint')}
        value={form.text}
        editable={!form.isPending}
        onChangeText={form.setText}
        inputStyle={styles.input}
      />
      <SettingsGroup>
        <QuadrantRow
          icon="grid"
          label={t('paste.quadrant')}
          project={project}
          value={form.quadrant}
          onChange={form.setQuadrant}
        />
      </SettingsGroup>
    </TransferScreen>
  );
}

// A fixed height keeps the field above the keyboard however many lines it holds.
const styles = StyleSheet.create({ input: { height: 200 } });
