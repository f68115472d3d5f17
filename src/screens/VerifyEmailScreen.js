import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LinkLayout, LinkOutcome } from '../components/Account/LinkLayout';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { useLinkQuery } from '../hooks/account/useLinkQuery';
import { useAccount } from '../hooks/data/useAccount';
import { useOperation } from '../hooks/data/useOperation';

export function VerifyEmailScreen({ route, navigation }) {
  const { t } = useTranslation('account');
  const { token } = route.params;
  const account = useAccount();
  const queryClient = useQueryClient();
  const linkQuery = useLinkQuery('auth.describeLink', { token, purpose: 'verifyEmail' });
  const verification = useOperation('auth.verifyEmail', {
    inlineReasons: ['link_expired'],
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const email = linkQuery.data?.email;
  const isSignedIn = account.userId !== null;

  if (verification.isSuccess) {
    return (
      <LinkOutcome
        title={t('verification.doneTitle')}
        message={t('verification.done', { email })}
      />
    );
  }
  return (
    <LinkLayout
      title={t('verification.title')}
      message={t(isSignedIn ? 'verification.message' : 'verification.signInFirst', { email })}
      linkQuery={linkQuery}
      actionError={verification.error}>
      {!isSignedIn && (
        <Button label={t('signIn.submit')} onPress={() => navigation.navigate('SignIn')} />
      )}
      {isSignedIn && account.email !== email && (
        <Notice tone="warning" message={t('errors.link_for_other_account')} />
      )}
      {account.email === email && (
        <Button
          label={t('verification.submit')}
          isLoading={verification.isPending}
          onPress={() => verification.mutate({ token })}
        />
      )}
    </LinkLayout>
  );
}
