import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaskUrl } from '../../../domain/integrations/taskLinks';
import { RETENTION_DAYS } from '../../../domain/limits';
import { useServices } from '../../hooks/data/useServices';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useSendByEmailAction } from '../../hooks/integrations/useSendByEmailAction';
import { useCopyText } from '../../hooks/useCopyText';
import { TaskMenu } from '../Task/TaskMenu';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

export function TaskMenuButton({ task, project, onDeleted }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const { config } = useServices();
  const { deleteTask } = useTaskActions();
  const copyText = useCopyText();
  const sendByEmailAction = useSendByEmailAction(task, project);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [deletionStep, setDeletionStep] = useState(null);

  const extraActions = [
    {
      label: t('menu.openProject', { name: project.name }),
      icon: 'corner-up-right',
      onPress: () => navigation.navigate('Project', { projectId: project.id }),
    },
    {
      label: t('menu.copyLink'),
      icon: 'link',
      onPress: () => copyText(getTaskUrl(config.appUrl, task.id)),
    },
    sendByEmailAction,
  ];

  // iOS cannot close a screen while a modal that it presented is still being dismissed.
  function deleteIfConfirmed() {
    if (deletionStep !== 'confirmed') return;
    setDeletionStep(null);
    deleteTask(task);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('menu.label')}
        onPress={() => setIsMenuVisible(true)}
      />
      <TaskMenu
        task={task}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        extraActions={extraActions}
        onDelete={() => setDeletionStep('asking')}
      />
      <ConfirmSheet
        isVisible={deletionStep === 'asking'}
        onClose={() => setDeletionStep(null)}
        title={t('deletion.title')}
        message={t('deletion.message', { title: task.title, dayCount: RETENTION_DAYS })}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => setDeletionStep('confirmed')}
        onHidden={deleteIfConfirmed}
      />
    </>
  );
}
