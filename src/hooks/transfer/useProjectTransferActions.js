import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProjectAccess } from '../data/useProjectAccess';
import { useCsvExport } from './useCsvExport';

/** The import and export entries of a project's menu. */
export function useProjectTransferActions({ id: projectId, name }) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { canEdit } = useProjectAccess(projectId);
  const { mutate: exportCsv } = useCsvExport(name, projectId);

  return [
    canEdit && {
      label: t('paste.title'),
      icon: 'list',
      onPress: () => navigation.navigate('PasteTasks', { projectId }),
    },
    {
      label: t('export.csv'),
      icon: 'download',
      onPress: () => exportCsv({ projectIds: [projectId] }),
    },
  ];
}
