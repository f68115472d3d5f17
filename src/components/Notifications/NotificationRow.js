import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useLayout } from '../../hooks/useLayout';
import { formatDateTime } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { NotificationIcon, useNotificationAppearance } from './NotificationIcon';

export const NotificationRow = memo(function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { type, title, body, readAt, createdAt } = notification;
  const { ink } = useNotificationAppearance(type);
  const time = formatDateTime(createdAt, useProfile().timezone, useNow());
  const label = [!readAt && t('unreadLabel'), title, body, time].filter(Boolean).join('. ');

  return (
    <Card label={label} onPress={() => onPress(notification)} style={styles.card}>
      {!hasLargeText && <NotificationIcon type={type} />}
      <View style={styles.text}>
        <View style={styles.caption}>
          <Text variant="label" color={readAt ? 'muted' : ink} style={styles.type}>
            {t(`types.${type}`, '')}
          </Text>
          <View style={styles.caption}>
            <Text variant="meta" color="muted">
              {time}
            </Text>
            {!readAt && <View style={[styles.unreadDot, { backgroundColor: colors.link }]} />}
          </View>
        </View>
        <Text weight={readAt ? 'regular' : 'bold'} numberOfLines={hasLargeText ? 6 : 3}>
          {title}
        </Text>
        <Text variant="meta" color="muted">
          {body}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.md },
  text: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  type: { flexGrow: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.round },
});
