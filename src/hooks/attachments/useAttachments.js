import { useAccount } from '../data/useAccount';
import { useTaskChildren } from '../task/useTaskChildren';
import { useQueuedUploads } from './useQueuedUploads';

/** A task's stored files, then this device's queued ones, which have `isQueued` set. */
export function useAttachments(taskId) {
  const { userId } = useAccount();
  const attachments = useTaskChildren('attachment', taskId);
  const isStored = ({ id }) => attachments.some((row) => row.id === id && row.state === 'ready');
  const uploads = useQueuedUploads().filter(
    (upload) => upload.taskId === taskId && !isStored(upload)
  );

  const isQueued = (attachment) => uploads.some((upload) => upload.id === attachment.id);
  const isOthersFailure = ({ state, uploadedBy }) => state === 'failed' && uploadedBy !== userId;
  return [
    ...attachments.filter((attachment) => !isQueued(attachment) && !isOthersFailure(attachment)),
    ...uploads.map((upload) => ({ ...upload, isQueued: true })),
  ];
}
