import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppUpdate } from '../../hooks/desktop/useAppUpdate.web';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

export function UpdateNotice() {
  const { t } = useTranslation('desktop');
  const { shadows } = useTheme();
  const { isAvailable, isAccepted, acceptUpdate, dismissUpdate } = useAppUpdate();
  if (!isAvailable) return null;

  return (
    <View style={styles.overlay}>
      <Notice
        icon="download"
        message={t(isAccepted ? 'update.saving' : 'update.ready')}
        actionLabel={isAccepted ? undefined : t('update.action')}
        onAction={acceptUpdate}
        onDismiss={dismissUpdate}
        style={[styles.notice, shadows.raised]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: { width: '100%', maxWidth: 440 },
});
