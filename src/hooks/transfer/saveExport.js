import { i18n } from '../../locales/i18n';
import { saveTextFile } from '../../services/textFile';
import { showToast } from '../../services/toast';

export async function saveExport(file) {
  try {
    await saveTextFile(file);
  } catch {
    showToast({ tone: 'danger', message: i18n.t('transfer:export.saveFailed') });
  }
}
