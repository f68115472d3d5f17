import { useTranslation } from 'react-i18next';

import { LinkLayout, LinkOutcome } from '../components/Account/LinkLayout';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { useLinkQuery } from '../hooks/account/useLinkQuery';
import { useLinkSignIn } from '../hooks/account/useLinkSignIn';
import { useAccount } from '../hooks/data/useAccount';

/** Redeems the link on a tap, never on load: mail scanners open links and run their scripts. */
export function SignInLinkScreen({ route }) {
  const { t } = useTranslation('account');
  const { token } = route.params;
  const account = useAccount();
  const linkQuery = useLinkQuery('auth.describeLink', { token, purpose: 'signIn' });
  const { redeemLink, isPending, error, wasSecured } = useLinkSignIn('auth.redeemSignInLink');
  const email = linkQuery.data?.email;
  const isSwitchingAccount = account.email !== null && account.email !== email;

  if (wasSecured) return <LinkOutcome title={t('secured.title')} message={t('secured.message')} />;
  return (
    <LinkLayout
      title={t('signIn.title')}
      message={t('signIn.message', { email })}
      linkQuery={linkQuery}
      actionError={error}>
      {isSwitchingAccount && (
        <Notice tone="warning" message={t('signIn.switching', { email: account.email })} />
      )}
      <Button
        label={t('signIn.submit')}
        isLoading={isPending}
        onPress={() => redeemLink({ token })}
      />
    </LinkLayout>
  );
}
