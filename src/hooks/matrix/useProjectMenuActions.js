import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSelectionStore } from '../../store/selectionStore';
import { useProjectAccess } from '../data/useProjectAccess';
import { useProjectDocumentActions } from '../integrations/useProjectDocumentActions';
import { useProjectTransferActions } from '../transfer/useProjectTransferActions';

/** The entries of a project's "…" menu. */
export function useProjectMenuActions(project, view) {
  const { t } = useTranslation('matrix');
  const navigation = useNavigation();
  const documentActions = useProjectDocumentActions(project);
  const transferActions = useProjectTransferActions(project);
  const projectId = project.id;
  const { canEdit } = useProjectAccess(projectId);
  const startSelection = useSelectionStore((state) => state.start);

  return [
    canEdit &&
      view === 'matrix' && {
        label: t('selectTasks'),
        icon: 'check-square',
        onPress: () => startSelection(projectId),
      },
    ...transferActions,
    ...documentActions,
    {
      label: t('trash'),
      icon: 'trash-2',
      onPress: () => navigation.navigate('Trash', { projectId }),
    },
    {
      label: t('projectSettings'),
      icon: 'settings',
      onPress: () => navigation.navigate('ProjectSettings', { projectId }),
    },
  ];
}
