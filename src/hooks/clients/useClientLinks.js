import { useOperationQuery } from '../data/useOperationQuery';

/** A project's active client links, with their URLs. A private project has none. */
export function useClientLinks(project) {
  const isShared = project.visibility === 'shared';
  const input = { projectId: project.id };
  const { data, error, refetch } = useOperationQuery('clientLinks.list', input, {
    enabled: isShared,
  });
  return { links: (isShared && data) || [], error, refetchLinks: () => refetch() };
}
