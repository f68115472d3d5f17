import { useTranslation } from 'react-i18next';

import { saveTextFile } from '../../services/textFile';
import { showToast } from '../../services/toast';
import { useOpenUpgrade } from '../billing/useOpenUpgrade';
import { useOperation } from '../data/useOperation';

export function useReportExport({ input, proProjects, freeProjectCount }) {
  const { t } = useTranslation('reports');
  const openUpgrade = useOpenUpgrade('reports', input.projectId);
  const { mutate, isPending } = useOperation('reports.exportCsv');

  async function saveReport({ fileName, text }) {
    try {
      await saveTextFile({ fileName, text, mimeType: 'text/csv' });
      if (freeProjectCount > 0) showToast({ message: t('omitted', { count: freeProjectCount }) });
    } catch {
      showToast({ tone: 'danger', message: t('exportFailed') });
    }
  }

  function exportReport() {
    if (proProjects.length === 0) openUpgrade();
    else mutate(input, { onSuccess: saveReport });
  }

  return { exportReport, isExporting: isPending };
}
