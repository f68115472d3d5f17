import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { botSecretSchema } from '../../../domain/integrations/records';
import { Button } from '../ui/Button';
import { CopyField } from '../ui/CopyField';
import { TextField } from '../ui/TextField';
import { SetupSteps } from './SetupSteps';

/** The steps with which a team's owner creates the bot in `provider` and hands over its secret. */
export function BotSetup({ bot, provider }) {
  const { t } = useTranslation('integrations');
  const [secret, setSecret] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = botSecretSchema.safeParse(secret).success;

  function submitSecret() {
    setHasSubmitted(true);
    if (isValid) bot.connect(secret);
  }

  const secretField = (
    <TextField
      label={t(`${provider}.secretLabel`)}
      placeholder={t('chat.secretPlaceholder')}
      value={secret}
      error={hasSubmitted && !isValid ? t('chat.invalidSecret') : undefined}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={setSecret}
      onSubmitEditing={submitSecret}
    />
  );

  return (
    <>
      <SetupSteps
        title={t('chat.setUpTitle')}
        steps={[
          { text: t(`${provider}.createStep`) },
          {
            text: t(`${provider}.urlStep`),
            content: (
              <CopyField
                label={t(`${provider}.urlLabel`)}
                value={bot.requestUrl}
                numberOfLines={1}
              />
            ),
          },
          { text: t(`${provider}.secretStep`), content: secretField },
        ]}
      />
      <Button
        label={t('chat.connect', { app: t(`${provider}.name`) })}
        isLoading={bot.isUpdating}
        onPress={submitSecret}
      />
    </>
  );
}
