import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  coachRequestSchema,
  MAX_COACH_MESSAGE_LENGTH,
} from '../../../domain/coaching/coachRequests';
import { useAccount } from '../../hooks/data/useAccount';
import { useOperation } from '../../hooks/data/useOperation';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function CoachRequestForm() {
  const { t } = useTranslation('coaching');
  const { email } = useAccount();
  const draft = useStoredDraft('coachRequest');
  const submission = useOperation('coaching.requestCoach', { onSuccess: draft.clear });
  const [showsError, setShowsError] = useState(false);
  const message = draft.text ?? '';
  const isValid = coachRequestSchema.safeParse({ message }).success;

  function submitRequest() {
    setShowsError(!isValid);
    if (isValid) submission.mutate({ message: message.trim() });
  }

  return (
    <>
      <Text color="muted">{t('coach.introduction', { email })}</Text>
      <TextField
        multiline
        label={t('coach.message')}
        value={message}
        maxLength={MAX_COACH_MESSAGE_LENGTH}
        error={showsError && !isValid && t('coach.messageRequired')}
        onChangeText={draft.setText}
      />
      <Button label={t('coach.submit')} isLoading={submission.isPending} onPress={submitRequest} />
    </>
  );
}
