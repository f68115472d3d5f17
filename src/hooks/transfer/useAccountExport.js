import { useMutation } from '@tanstack/react-query';

import { showOperationError } from '../data/showOperationError';
import { useCallOperation } from '../data/useCallOperation';
import { useToday } from '../useToday';
import { saveExport } from './saveExport';

export function useAccountExport() {
  const callOperation = useCallOperation();
  const today = useToday();

  const mutation = useMutation({
    async mutationFn() {
      const { account, projectIds } = await callOperation('transfer.exportAccount');
      // One call for each project keeps a large account within the size limit of a response.
      const projects = await Promise.all(
        projectIds.map((projectId) => callOperation('transfer.exportProject', { projectId }))
      );
      return JSON.stringify({ ...account, projects });
    },
    onSuccess: (text) =>
      saveExport({ fileName: `fourmost-${today}.json`, mimeType: 'application/json', text }),
    onError: (error) => showOperationError(error, () => mutation.mutate()),
  });
  return mutation;
}
