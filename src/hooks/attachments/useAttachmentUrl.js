import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isPreviewableImage } from '../../../domain/attachments';
import { MINUTE_MS } from '../../../domain/days';
import { openFile } from '../../services/deviceFiles';
import { showToast } from '../../services/toast';
import { useAccount } from '../data/useAccount';
import { useCallOperation } from '../data/useCallOperation';
import { useServices } from '../data/useServices';
import { showFileError } from './useAttachFiles';

// Shorter than the lifetime of the server's download URLs.
const PREVIEW_CACHE_MS = 5 * MINUTE_MS;

/** Returns a function that gives the URL of this device's copy, or else one from the server. */
function useGetAttachmentUrl() {
  const { isClient } = useAccount();
  const { fileStore } = useServices();
  const callOperation = useCallOperation();
  const operation = isClient ? 'attachments.getClientUrl' : 'attachments.getUrl';

  return async ({ id, storageKey }) =>
    (await fileStore?.getUrl(storageKey)) ??
    (await callOperation(operation, { attachmentId: id })).url;
}

/** A query for the URL of a stored image. It stays idle for other files. */
export function usePreviewUrl(attachment) {
  const getAttachmentUrl = useGetAttachmentUrl();
  return useQuery({
    queryKey: ['attachmentUrl', attachment.id],
    queryFn: () => getAttachmentUrl(attachment),
    enabled: attachment.state === 'ready' && isPreviewableImage(attachment.mimeType),
    staleTime: PREVIEW_CACHE_MS,
  });
}

export function useOpenAttachment() {
  const { t } = useTranslation('attachments');
  const getAttachmentUrl = useGetAttachmentUrl();

  return async function openAttachment(attachment) {
    const { fileName, mimeType } = attachment;
    showToast({ message: t('opening', { name: fileName }) });
    try {
      await openFile({ url: await getAttachmentUrl(attachment), fileName, mimeType });
    } catch (error) {
      const onAction = () => openAttachment(attachment);
      showFileError(error.reason, { actionLabel: t('common:retry'), onAction });
    }
  };
}
