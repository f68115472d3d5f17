import { useTranslation } from 'react-i18next';

import { useCloseLink } from '../../hooks/account/useCloseLink';
import { describeError } from '../../locales/describeError';
import { AuthLayout } from '../Auth/AuthLayout';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { OpenInAppButton } from './OpenInAppButton';

/** The last page of a mailed link: a message and the way into the app. */
export function LinkOutcome({ title, message }) {
  const { t } = useTranslation('account');
  const closeLink = useCloseLink();
  return (
    <AuthLayout title={title}>
      <Text variant="bodyLarge" color="muted">
        {message}
      </Text>
      <Button label={t('continue')} onPress={() => closeLink()} />
    </AuthLayout>
  );
}

/**
 * The page that a mailed link opens. It shows `message` and `children` once `linkQuery` has found
 * the link valid. `actionError` is the failure of redeeming it, if any.
 */
export function LinkLayout({ title, message, linkQuery, actionError, children }) {
  const { t } = useTranslation('account');
  const closeLink = useCloseLink();
  const closedError = [actionError, linkQuery.error].find((error) => error?.code === 'not-found');
  if (closedError)
    return <LinkOutcome title={t('linkClosed')} message={describeError(closedError)} />;

  return (
    <AuthLayout title={title}>
      {linkQuery.isPending && <Skeleton count={2} height={52} />}
      {linkQuery.isError && (
        <>
          <Text variant="bodyLarge" color="muted">
            {describeError(linkQuery.error)}
          </Text>
          <Button label={t('retry')} onPress={() => linkQuery.refetch()} />
          <Button variant="soft" label={t('continue')} onPress={() => closeLink()} />
        </>
      )}
      {linkQuery.isSuccess && (
        <>
          <Text variant="bodyLarge" color="muted">
            {message}
          </Text>
          {children}
          <OpenInAppButton />
        </>
      )}
    </AuthLayout>
  );
}
