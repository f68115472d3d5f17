import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoImport } from '../../hooks/transfer/useUndoImport';
import { describeError } from '../../locales/describeError';
import { showToast } from '../../services/toast';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { SettingsRow } from '../ui/SettingsRow';
import { PagedGroup } from './PagedGroup';
import { TransferScreen } from './TransferScreen';

export function ImportResult({ projects, onUndone }) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const undo = useUndoImport(projects, () => {
    showToast({ message: t('result.undone') });
    onUndone();
  });
  const taskCount = projects.reduce((sum, project) => sum + project.taskCount, 0);
  const openProject = (project) => navigation.navigate('Project', { projectId: project.id });

  const footer = (
    <>
      {projects.length === 1 ? (
        <Button label={t('result.open')} onPress={() => openProject(projects[0])} />
      ) : (
        <Button label={t('result.home')} onPress={() => navigation.navigate('Home')} />
      )}
      <Button variant="link" label={t('result.undo')} onPress={() => setIsConfirming(true)} />
    </>
  );

  return (
    <TransferScreen title={t('title')} footer={footer}>
      <EmptyState
        isCompact
        icon="check"
        title={t('result.title', { count: taskCount })}
        message={t('result.message')}
      />
      <PagedGroup
        entries={projects}
        renderRow={(project) => (
          <SettingsRow
            key={project.id}
            icon="grid"
            label={project.name}
            description={t('taskCount', { count: project.taskCount })}
            onPress={() => openProject(project)}
          />
        )}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('result.undoTitle')}
        message={t('result.undoMessage', { count: projects.length })}
        confirmLabel={t('result.undoConfirm', { count: projects.length })}
        isLoading={undo.isPending}
        error={undo.error && describeError(undo.error)}
        onConfirm={undo.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </TransferScreen>
  );
}
