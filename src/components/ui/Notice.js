import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TONE_ICONS = { danger: 'alert-circle', warning: 'alert-triangle', success: 'check-circle' };

export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const { t } = useTranslation();
  const { ink, tint } = useTheme().tones[tone];
  const { hasLargeText } = useLayout();
  const actionButton = Boolean(actionLabel && onAction) && (
    <Button
      variant="link"
      label={actionLabel}
      onPress={() => onAction()}
      style={hasLargeText ? styles.stackedAction : styles.action}
    />
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint }, style]}>
      {!hasLargeText && (
        <Icon name={icon ?? TONE_ICONS[tone] ?? 'info'} size={18} color={ink} style={styles.icon} />
      )}
      <View style={styles.text}>
        {Boolean(title) && (
          <Text weight="bold" color={ink}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text color={ink}>{message}</Text>}
        {hasLargeText && actionButton}
      </View>
      {!hasLargeText && actionButton}
      {onDismiss && (
        <IconButton icon="x" color={ink} label={t('dismiss')} onPress={() => onDismiss()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.task,
  },
  icon: { marginLeft: spacing.md },
  text: { flex: 1, padding: 10 },
  action: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.md },
});
