import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { copyText } from '../services/clipboard';
import { showToast } from '../services/toast';

/** Returns a function that copies its `text` argument and reports the result in a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  return useCallback(
    async (text) => {
      if (await copyText(text)) showToast({ message: t('copied'), tone: 'success' });
      else showToast({ message: t('errors.copy_failed'), tone: 'danger' });
    },
    [t]
  );
}
