import { getBotId, getIntegrationId } from '../../../domain/integrations/records';
import { useAccount } from '../data/useAccount';
import { useOperation } from '../data/useOperation';
import { useOperationQuery } from '../data/useOperationQuery';
import { useRow } from '../data/useRow';

/** One team's bot for `provider`, and the user's own `link` to it. */
export function useChatBot(team, provider) {
  const target = { teamId: team.id, provider };
  const { userId } = useAccount();
  const link = useRow(
    'integration',
    getIntegrationId(userId, 'chat_bot', getBotId(team.id, provider))
  );
  const query = useOperationQuery('chat.getBot', target);
  const linkCode = useOperation('chat.createLinkCode');

  function refresh() {
    linkCode.reset();
    return query.refetch();
  }
  const connection = useOperation('chat.connectBot', { onSuccess: refresh });
  const removal = useOperation('chat.removeBot', { onSuccess: refresh });
  const unlinking = useOperation('chat.unlink', { onMutate: linkCode.reset });
  const confirmation = useOperation('chat.confirmLink');
  const linkUpdate = useOperation('chat.updateLink');

  return {
    ...query.data,
    link,
    linkCode: linkCode.data?.code,
    canManage: team.ownerId === userId,
    isLoading: query.isPending,
    error: query.data ? null : query.error,
    retry: refresh,
    isUpdating: [connection, removal, linkCode, unlinking, confirmation, linkUpdate].some(
      (each) => each.isPending
    ),
    connect: (secret) => connection.mutate({ ...target, secret }),
    remove: () => removal.mutate(target),
    createLinkCode: () => linkCode.mutate(target),
    confirmLink: () => confirmation.mutate(target),
    unlink: () => unlinking.mutate(target),
    setIncludesAllProjects: (includesAllProjects) =>
      linkUpdate.mutate({ ...target, includesAllProjects }),
  };
}
