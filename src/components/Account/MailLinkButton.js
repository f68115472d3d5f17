import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '../../../domain/credentials';
import { useOperation } from '../../hooks/data/useOperation';
import { describeError } from '../../locales/describeError';
import { EmailField } from '../Auth/EmailField';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';

const OPERATIONS_BY_PURPOSE = {
  signIn: 'auth.sendSignInLink',
  resetPassword: 'auth.sendPasswordReset',
};

function MailLinkForm({ purpose, initialEmail, onDone }) {
  const { t } = useTranslation('account');
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState(null);
  const request = useOperation(OPERATIONS_BY_PURPOSE[purpose], {
    inlineReasons: ['too_many_requests'],
    onError: (failure) => setError(describeError(failure)),
  });

  function sendLink() {
    const { success, data: email } = emailSchema.safeParse(text);
    setError(success ? null : t('auth:invalid.email'));
    if (success && !request.isPending) request.mutate({ email });
  }

  if (request.isSuccess) {
    return (
      <EmptyState
        isCompact
        icon="mail"
        title={t('checkMail')}
        message={t(`${purpose}.sent`, request.variables)}
        actionLabel={t('done')}
        onAction={onDone}
      />
    );
  }
  return (
    <>
      <EmailField
        autoFocus
        label={t('auth:fields.email')}
        hint={t(`${purpose}.requestHint`)}
        value={text}
        error={error}
        returnKeyType="send"
        onChangeText={setText}
        onSubmitEditing={sendLink}
      />
      <Button label={t('sendLink')} isLoading={request.isPending} onPress={sendLink} />
    </>
  );
}

/** Requests a link by mail. `purpose` is 'signIn' or 'resetPassword'; `email` prefills the form. */
export function MailLinkButton({ purpose, email, variant }) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);
  return (
    <>
      <Button
        variant={variant}
        label={t(`${purpose}.request`)}
        onPress={() => setIsVisible(true)}
      />
      <Sheet isVisible={isVisible} onClose={closeSheet} title={t(`${purpose}.requestTitle`)}>
        <MailLinkForm purpose={purpose} initialEmail={email} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
