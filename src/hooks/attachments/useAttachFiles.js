import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { assertFileSize, normalizeFileDetails } from '../../../domain/attachments';
import { describeError } from '../../locales/describeError';
import { createId } from '../../services/ids';
import { showToast } from '../../services/toast';
import { useEngine } from '../data/useEngine';
import { useServices } from '../data/useServices';

export function showFileError(reason, toastOptions) {
  showToast({ message: describeError({ reason }), tone: 'danger', ...toastOptions });
}

async function enqueueFile(engine, taskId, { uri, name, mimeType, sizeBytes }) {
  assertFileSize(sizeBytes);
  const upload = {
    ...normalizeFileDetails({ fileName: name, mimeType }),
    id: createId(),
    taskId,
    projectId: engine.getRow('task', taskId).projectId,
    sizeBytes,
    createdAt: Date.now(),
  };
  await engine.uploads.enqueue(upload, uri);
  engine.uploads.drain();
}

/** Returns `attachFiles(taskId, files)`, which queues `{ uri, name, mimeType, sizeBytes }` files. */
export function useAttachFiles() {
  const { t } = useTranslation('attachments');
  const engine = useEngine();
  const { fileStore } = useServices();

  return useCallback(
    async (taskId, files) => {
      if (!fileStore) return showFileError('files_unavailable');
      for (const file of files) {
        try {
          await enqueueFile(engine, taskId, file);
        } catch (error) {
          const reason = describeError({ reason: error.reason ?? 'file_unreadable' });
          showToast({ message: t('refused', { name: file.name, reason }), tone: 'danger' });
        }
      }
    },
    [engine, fileStore, t]
  );
}
