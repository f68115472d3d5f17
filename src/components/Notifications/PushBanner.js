import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePushMessages } from '../../hooks/notifications/usePushMessages';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NotificationIcon } from './NotificationIcon';

/** Shows a push that arrives in the foreground, and handles taps on system notifications. */
export function PushBanner() {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { bannerMessage, openMessage, dismissBanner } = usePushMessages();
  if (!bannerMessage) return null;

  return (
    <View style={[styles.overlay, { top: insets.top + spacing.md }]}>
      <Card role="status" testID="push-banner" style={[styles.banner, shadows.raised]}>
        <Touchable onPress={() => openMessage(bannerMessage)} style={styles.message}>
          <NotificationIcon type={bannerMessage.data.type} />
          <View style={styles.text}>
            <Text weight="bold" numberOfLines={2}>
              {bannerMessage.title}
            </Text>
            <Text variant="meta" color="muted" numberOfLines={2}>
              {bannerMessage.body}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="x" color="muted" label={t('dismiss')} onPress={dismissBanner} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.xs,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2 },
});
