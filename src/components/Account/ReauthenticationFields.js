import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { useOperation } from '../../hooks/data/useOperation';
import { PasswordField } from '../Auth/PasswordField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function ReauthenticationFields({ password, onChangePassword, onSubmit }) {
  const { t } = useTranslation('account');
  const { email } = useAccount();
  const signInLink = useOperation('auth.sendSignInLink');
  return (
    <>
      <PasswordField
        autoFocus
        label={t('auth:fields.password')}
        hint={t('errors.recent_sign_in_required')}
        value={password}
        onChangeText={onChangePassword}
        onSubmitEditing={onSubmit}
      />
      {signInLink.isSuccess ? (
        <Notice tone="success" message={t('deletion.linkSent', { email })} />
      ) : (
        <Button
          variant="link"
          label={t('signIn.request')}
          isLoading={signInLink.isPending}
          onPress={() => signInLink.mutate({ email })}
        />
      )}
    </>
  );
}
