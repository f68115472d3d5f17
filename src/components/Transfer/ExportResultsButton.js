import { useTranslation } from 'react-i18next';

import { useCsvExport } from '../../hooks/transfer/useCsvExport';
import { IconButton } from '../ui/IconButton';

export function ExportResultsButton({ tasks }) {
  const { t } = useTranslation('transfer');
  const { mutate, isPending } = useCsvExport(t('export.searchFileName'));

  function exportTasks() {
    const projectIds = [...new Set(tasks.map((task) => task.projectId))];
    mutate({ projectIds, taskIds: tasks.map((task) => task.id) });
  }

  return (
    <IconButton
      icon="download"
      iconSize={18}
      color="link"
      label={t('export.csv')}
      disabled={isPending}
      onPress={exportTasks}
    />
  );
}
