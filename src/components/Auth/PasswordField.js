import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../../domain/credentials';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation('auth');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew && t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          iconSize={18}
          color="muted"
          label={t(isRevealed ? 'hideCharacters' : 'showCharacters')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
