import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '../../../domain/credentials';
import { describeError } from '../../locales/describeError';
import { hideToast, showToast } from '../../services/toast';
import { useSession } from '../data/useSession';

const SCHEMAS = { signIn: signInSchema, signUp: signUpSchema };

const FIELD_BY_REASON = {
  invalid_email: 'email',
  email_in_use: 'email',
  weak_password: 'password',
  wrong_credentials: 'password',
};

/** State of the sign-in screen. `mode` is 'signIn' or 'signUp'; typed values survive a switch. */
export function useCredentialsForm() {
  const { t } = useTranslation('auth');
  const session = useSession();
  const [mode, setMode] = useState('signIn');
  const [values, setValues] = useState({ displayName: '', email: '', password: '' });
  const [errors, setErrors] = useState({});
  const [isSubmitting, setIsSubmitting] = useState(false);

  function describeIssues(issues) {
    const entries = issues.map(({ path: [field] }) => [
      field,
      t(`invalid.${field}`, { context: mode, minLength: MIN_PASSWORD_LENGTH }),
    ]);
    return Object.fromEntries(entries);
  }

  async function submitForm() {
    if (isSubmitting) return;
    const result = SCHEMAS[mode].safeParse(values);
    setErrors(result.success ? {} : describeIssues(result.error.issues));
    if (!result.success) return;

    hideToast();
    setIsSubmitting(true);
    try {
      await (mode === 'signUp' ? session.signUp(result.data) : session.signIn(result.data));
    } catch (error) {
      const message = describeError(error);
      if (error.reason === 'network') {
        showToast({ message, tone: 'danger', actionLabel: t('retry'), onAction: submitForm });
      } else {
        setErrors({ [FIELD_BY_REASON[error.reason] ?? 'form']: message });
      }
    } finally {
      setIsSubmitting(false);
    }
  }

  function toggleMode() {
    setMode(mode === 'signIn' ? 'signUp' : 'signIn');
    setErrors({});
  }

  function getFieldProps(field) {
    return {
      label: t(`fields.${field}`),
      isLabelHidden: true,
      value: values[field],
      error: errors[field],
      onChangeText(text) {
        // The toast's Retry would submit the previous values.
        hideToast();
        setValues((current) => ({ ...current, [field]: text }));
        setErrors((current) => ({ ...current, [field]: undefined }));
      },
    };
  }

  return {
    mode,
    values,
    formError: errors.form,
    isSubmitting,
    getFieldProps,
    submitForm,
    toggleMode,
  };
}
