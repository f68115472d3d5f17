import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getProjectIcon } from '../components/Project/projectIcon';
import { SyncIndicator } from '../components/Sync/SyncIndicator';
import { CountBadge } from '../components/ui/CountBadge';
import { Logo } from '../components/ui/Logo';
import { MenuRow } from '../components/ui/MenuRow';
import { Text } from '../components/ui/Text';
import { useProjects } from '../hooks/data/useProjects';
import { useUnreadCount } from '../hooks/notifications/useUnreadCount';
import { useCurrentRoute } from '../hooks/useCurrentRoute';
import { navigationRef } from '../services/navigationRef';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../theme/tokens';
import { RECORD_LINK_ACTION } from './browserHistory';
import { HOME, HOME_ROOT_ROUTE, TABS } from './routeTree';

const SETTINGS_CHILD_ROUTES = ['Integrations', 'Integration', 'DeleteAccount'];

function getLinkId({ name, params }) {
  if (name === HOME_ROOT_ROUTE) return HOME.name;
  if (SETTINGS_CHILD_ROUTES.includes(name)) return 'Settings';
  const isTab = TABS.some((tab) => tab.name === name);
  return isTab ? name : (params?.projectId ?? name);
}

const SidebarLink = memo(function SidebarLink({ name, projectId, isCurrent, ...rowProps }) {
  function followLink() {
    if (!isCurrent) navigationRef.dispatch(RECORD_LINK_ACTION);
    navigationRef.navigate(name, projectId && { projectId }, { pop: true, merge: true });
  }

  return (
    <MenuRow
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      isSelected={isCurrent}
      numberOfLines={1}
      onPress={followLink}
      style={styles.link}
      {...rowProps}
    />
  );
});

export function Sidebar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const projects = useProjects();
  const unreadCount = useUnreadCount();
  const currentLinkId = useCurrentRoute(getLinkId);

  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      style={[
        styles.sidebar,
        { backgroundColor: colors.card, borderRightColor: colors.border },
        { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}>
      <View style={styles.brand}>
        <Logo size={26} />
        <Text role="none" variant="title">
          {t('appName')}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {TABS.map(({ name, icon, labelKey }) => (
          <SidebarLink
            key={name}
            name={name}
            icon={icon}
            label={t(labelKey)}
            isCurrent={currentLinkId === name}
          />
        ))}
        <SidebarLink
          name="Notifications"
          icon="bell"
          label={t('navigation.notifications')}
          trailing={<CountBadge count={unreadCount} />}
          isCurrent={currentLinkId === 'Notifications'}
        />
        {projects.length > 0 && (
          <Text variant="label" color="muted" style={styles.sectionLabel}>
            {t('navigation.projects')}
          </Text>
        )}
        {projects.map((project) => (
          <SidebarLink
            key={project.id}
            name="Project"
            projectId={project.id}
            icon={getProjectIcon(project)}
            label={project.name}
            isCurrent={currentLinkId === project.id}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <SyncIndicator style={styles.syncIndicator} />
        <SidebarLink
          name="Settings"
          icon="settings"
          label={t('navigation.settings')}
          isCurrent={currentLinkId === 'Settings'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 228, borderRightWidth: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 22,
    paddingTop: spacing.xxl,
    paddingBottom: 20,
  },
  links: { paddingHorizontal: spacing.lg },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
  sectionLabel: { paddingHorizontal: 10, paddingTop: 20, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.lg },
  syncIndicator: {
    justifyContent: 'flex-start',
    paddingVertical: 10,
    borderRadius: radius.control,
  },
});
