import { useTranslation } from 'react-i18next';

import { LinkLayout } from '../components/Account/LinkLayout';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { useCloseLink } from '../hooks/account/useCloseLink';
import { useLinkQuery } from '../hooks/account/useLinkQuery';
import { useAccount } from '../hooks/data/useAccount';
import { useRow } from '../hooks/data/useRow';
import { useAnswerInvitation } from '../hooks/teams/useAnswerInvitation';

export function InvitationLinkScreen({ route, navigation }) {
  const { t } = useTranslation('teams');
  const { token } = route.params;
  const account = useAccount();
  // A new user's account is created by their first sync, and accepting requires it.
  const isAccountReady = Boolean(useRow('user', account.userId));
  const closeLink = useCloseLink();
  const linkQuery = useLinkQuery('invitations.describeLink', { token });
  const { projectName, inviterName, email, role } = linkQuery.data ?? {};
  const answer = useAnswerInvitation({ token }, { projectName, onAnswered: closeLink });
  const isSignedIn = account.userId !== null;

  return (
    <LinkLayout
      title={t('link.title')}
      message={t('link.message', { projectName, inviterName, context: role })}
      linkQuery={linkQuery}
      actionError={answer.error}>
      {isSignedIn && account.email !== email && (
        <Notice
          tone="warning"
          message={t('link.otherAccount', { email, accountEmail: account.email })}
        />
      )}
      {isSignedIn ? (
        <Button
          label={t('link.accept')}
          isLoading={answer.isAccepting || !isAccountReady}
          onPress={answer.acceptInvitation}
        />
      ) : (
        <Button label={t('link.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <Button
        variant="soft"
        label={t('received.decline')}
        disabled={answer.isAccepting}
        isLoading={answer.isDeclining}
        onPress={answer.declineInvitation}
      />
    </LinkLayout>
  );
}
