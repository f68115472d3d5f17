import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';
import { useOpenUpgrade } from '../billing/useOpenUpgrade';
import { useOperation } from '../data/useOperation';
import { saveExport } from './saveExport';

/** A mutation that saves `{ projectIds, taskIds }` as `name`.csv, or opens Upgrade without Pro. */
export function useCsvExport(name, projectId) {
  const { t } = useTranslation('transfer');
  const openUpgrade = useOpenUpgrade('reports', projectId);

  return useOperation('transfer.exportCsv', {
    inlineReasons: ['pro_required'],
    onError: (error) => error.reason === 'pro_required' && openUpgrade(),
    onSuccess({ text, omittedProjectCount: count }) {
      if (count > 0) showToast({ message: t('export.omitted', { count }) });
      return saveExport({ fileName: `${name}.csv`, mimeType: 'text/csv', text });
    },
  });
}
