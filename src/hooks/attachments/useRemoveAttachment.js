import { useEngine } from '../data/useEngine';
import { useOperation } from '../data/useOperation';

export function useRemoveAttachment() {
  const engine = useEngine();
  const removal = useOperation('attachments.remove');

  function removeAttachment({ id, isQueued }) {
    if (isQueued) engine.uploads.discard(id);
    if (engine.getRow('attachment', id)) removal.mutate({ attachmentId: id });
  }

  return { removeAttachment, isRemoving: removal.isPending };
}
