import { useTranslation } from 'react-i18next';

import { ReceivedInvitations } from '../components/Invitations/ReceivedInvitations';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useEmailVerification } from '../hooks/account/useEmailVerification';
import { useReceivedInvitations } from '../hooks/teams/useReceivedInvitations';

export function InvitationsScreen({ navigation }) {
  const { t } = useTranslation('teams');
  const { data: invitations, isPending, error, refetch } = useReceivedInvitations();
  const { email, isVerified, sendLink } = useEmailVerification();

  const emptyState =
    isVerified === false ? (
      <EmptyState
        icon="mail"
        title={t('account:verification.title')}
        message={t('received.unverified', { email })}
        actionLabel={t('received.sendVerification')}
        onAction={sendLink}
      />
    ) : (
      <EmptyState
        icon="user-plus"
        title={t('received.emptyTitle')}
        message={t('received.emptyMessage')}
        actionLabel={t('navigation.goHome')}
        onAction={() => navigation.navigate('Home')}
      />
    );

  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('received.title')} />}>
      <ReceivedInvitations />
      {isPending && <Skeleton count={2} height={120} />}
      {error && !invitations && <ErrorState error={error} onRetry={() => refetch()} />}
      {invitations?.length === 0 && emptyState}
    </Screen>
  );
}
