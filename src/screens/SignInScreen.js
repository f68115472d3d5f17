import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { MailLinkButton } from '../components/Account/MailLinkButton';
import { AuthLayout } from '../components/Auth/AuthLayout';
import { EmailField } from '../components/Auth/EmailField';
import { PasswordField } from '../components/Auth/PasswordField';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { TextField } from '../components/ui/TextField';
import { useCredentialsForm } from '../hooks/auth/useCredentialsForm';
import { useSession } from '../hooks/data/useSession';
import { spacing } from '../theme/tokens';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { isExpired } = useSession();
  const form = useCredentialsForm();
  const emailInput = useRef(null);
  const passwordInput = useRef(null);
  const isSigningUp = form.mode === 'signUp';

  return (
    <AuthLayout title={t(`${form.mode}.title`)}>
      {isExpired && !isSigningUp && <Notice message={t('sessionExpired')} />}
      {isSigningUp && (
        <TextField
          {...form.getFieldProps('displayName')}
          icon="user"
          autoComplete="name"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailInput.current.focus()}
        />
      )}
      <EmailField
        {...form.getFieldProps('email')}
        ref={emailInput}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <PasswordField
        {...form.getFieldProps('password')}
        ref={passwordInput}
        isNew={isSigningUp}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      {form.formError && <Notice tone="danger" message={form.formError} />}
      <Button
        label={t(`${form.mode}.submit`)}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {!isSigningUp && <MailLinkButton purpose="signIn" variant="soft" email={form.values.email} />}
      <View style={styles.links}>
        <Button variant="link" label={t(`${form.mode}.switchMode`)} onPress={form.toggleMode} />
        {!isSigningUp && (
          <MailLinkButton purpose="resetPassword" variant="link" email={form.values.email} />
        )}
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
  },
});
