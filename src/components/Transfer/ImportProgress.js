import { useTranslation } from 'react-i18next';

import { useCounts } from '../../hooks/data/useCounts';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const getImportId = (task) => task.importId;

/** Counts the import's tasks as they reach the device's copy. */
export function ImportProgress({ importId, taskCount }) {
  const { t } = useTranslation('transfer');
  const storedCount = Math.min(useCounts('task', getImportId)[importId] ?? 0, taskCount);
  const label = t('preview.progress', { storedCount, taskCount });
  return (
    <>
      <Text variant="row" align="center">
        {label}
      </Text>
      <ProgressBar progress={storedCount / Math.max(taskCount, 1)} label={label} />
    </>
  );
}
