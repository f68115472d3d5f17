import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../locales/describeError';
import { hideToast, showToast } from '../services/toast';
import { useQueuedUploads } from './attachments/useQueuedUploads';
import { useSession } from './data/useSession';
import { useSyncStatus } from './data/useSyncStatus';

function describeUnsentWork({ changeCount, uploadCount }, t) {
  const sentences = [
    changeCount > 0 && t('signOut.edits', { count: changeCount }),
    uploadCount > 0 && t('signOut.files', { count: uploadCount }),
    t('signOut.message', { count: changeCount + uploadCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/**
 * `requestSignOut` signs out at once, or asks first when edits or uploads would be lost. The caller
 * renders `<ConfirmSheet {...confirmSheetProps} />`.
 */
export function useSignOut() {
  const { t } = useTranslation('sync');
  const session = useSession();
  const changeCount = useSyncStatus((status) => status.pendingCount + status.refused.length);
  const uploadCount = useQueuedUploads().length;
  const unsentCount = changeCount + uploadCount;
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOut() {
    setIsConfirming(false);
    // An Undo or Retry action must not outlive its account.
    hideToast();
    try {
      await session.signOut();
    } catch (error) {
      showToast({ message: describeError(error), tone: 'danger' });
    }
  }

  return {
    requestSignOut: () => (unsentCount > 0 ? setIsConfirming(true) : signOut()),
    confirmSheetProps: {
      isVisible: isConfirming,
      title: t('signOut.title'),
      message: describeUnsentWork({ changeCount, uploadCount }, t),
      confirmLabel: t('signOut.confirm', { count: unsentCount }),
      onConfirm: signOut,
      onClose: () => setIsConfirming(false),
    },
  };
}
