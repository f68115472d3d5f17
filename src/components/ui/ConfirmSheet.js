import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

function ConfirmForm({
  message,
  confirmLabel,
  confirmationText,
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const canConfirm = !confirmationText || typedText.trim() === confirmationText.trim();
  const instruction = t('typeToConfirm', { text: confirmationText });
  return (
    <>
      {Boolean(message) && (
        <Text variant="bodyLarge" color="muted" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
      {Boolean(confirmationText) && (
        <>
          <Text variant="row" style={styles.message}>
            {instruction}
          </Text>
          <TextField
            isLabelHidden
            label={instruction}
            placeholder=""
            autoCapitalize="none"
            autoCorrect={false}
            value={typedText}
            onChangeText={setTypedText}
          />
        </>
      )}
      {Boolean(error) && <Notice tone="danger" message={error} />}
      <View style={styles.actions}>
        <Button
          variant="soft"
          label={t('cancel')}
          onPress={() => onCancel()}
          style={styles.action}
        />
        <Button
          variant={isDestructive ? 'danger' : 'gradient'}
          label={confirmLabel}
          disabled={!canConfirm}
          isLoading={isLoading}
          onPress={() => onConfirm()}
          style={styles.action}
        />
      </View>
    </>
  );
}

/** Asks before an action. With `confirmationText`, the user has to type that text first. */
export function ConfirmSheet({ isVisible, onClose, onHidden, title, ...formProps }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} onHidden={onHidden} title={title}>
      <ConfirmForm onCancel={onClose} {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  action: { flexGrow: 1, minWidth: 130, maxWidth: '100%' },
});
