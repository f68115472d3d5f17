import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../domain/credentials';
import { LinkLayout, LinkOutcome } from '../components/Account/LinkLayout';
import { PasswordField } from '../components/Auth/PasswordField';
import { Button } from '../components/ui/Button';
import { useLinkQuery } from '../hooks/account/useLinkQuery';
import { useLinkSignIn } from '../hooks/account/useLinkSignIn';

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation('account');
  const { token } = route.params;
  const linkQuery = useLinkQuery('auth.describeLink', { token, purpose: 'resetPassword' });
  const { redeemLink, isPending, error, wasSecured } = useLinkSignIn('auth.resetPassword');
  const [password, setPassword] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = newPasswordSchema.safeParse(password).success;

  function submitPassword() {
    setWasSubmitted(true);
    if (isValid && !isPending) redeemLink({ token, password });
  }

  if (wasSecured) return <LinkOutcome title={t('secured.title')} message={t('secured.message')} />;
  return (
    <LinkLayout
      title={t('resetPassword.title')}
      message={t('resetPassword.message', linkQuery.data)}
      linkQuery={linkQuery}
      actionError={error}>
      <PasswordField
        isNew
        isLabelHidden
        label={t('resetPassword.field')}
        value={password}
        error={
          wasSubmitted &&
          !isValid &&
          t('auth:invalid.password_signUp', { minLength: MIN_PASSWORD_LENGTH })
        }
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button label={t('resetPassword.submit')} isLoading={isPending} onPress={submitPassword} />
    </LinkLayout>
  );
}
