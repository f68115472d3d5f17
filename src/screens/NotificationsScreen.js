import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationRow } from '../components/Notifications/NotificationRow';
import { PushNotice } from '../components/Notifications/PushNotice';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Skeleton } from '../components/ui/Skeleton';
import { VirtualList } from '../components/ui/VirtualList';
import { useNotificationList } from '../hooks/notifications/useNotificationList';
import { useOpenNotification } from '../hooks/notifications/useOpenNotification';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';

function MarkAllReadButton({ onPress }) {
  const { t } = useTranslation('notifications');
  const { isNarrow } = useLayout();
  if (isNarrow)
    return (
      <IconButton icon="check" variant="outlined" label={t('markAllRead')} onPress={onPress} />
    );
  return <Button variant="link" label={t('markAllRead')} onPress={onPress} />;
}

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { notifications, unreadCount, isLoading, filter, setFilter, markAllRead } =
    useNotificationList();
  const openNotification = useOpenNotification();
  const renderItem = useCallback(
    ({ item }) => <NotificationRow notification={item} onPress={openNotification} />,
    [openNotification]
  );

  const markAllButton = unreadCount > 0 && <MarkAllReadButton onPress={markAllRead} />;
  const emptyState = (
    <FirstSyncGate>
      <EmptyState
        icon={filter === 'all' ? 'bell' : 'check'}
        title={t(`empty.${filter}.title`)}
        message={t(`empty.${filter}.message`)}
        actionLabel={t(`empty.${filter}.action`)}
        onAction={() => (filter === 'all' ? navigation.navigate('Settings') : setFilter('all'))}
      />
    </FirstSyncGate>
  );

  return (
    <Screen header={<ScreenHeader hasBack title={t('title')} actions={markAllButton} />}>
      <SegmentedControl
        label={t('filter.label')}
        options={[
          { value: 'all', label: t('filter.all') },
          { value: 'unread', label: t('filter.unread'), count: unreadCount },
        ]}
        value={filter}
        onChange={setFilter}
        style={styles.filter}
      />
      <VirtualList
        data={notifications}
        renderItem={renderItem}
        ListHeaderComponent={<PushNotice style={styles.notice} />}
        ListEmptyComponent={isLoading ? <Skeleton height={92} /> : emptyState}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
  notice: { marginBottom: spacing.lg },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
