import { StyleSheet, View } from 'react-native';

import { QuickAddHost } from '../components/QuickAdd/QuickAddHost';
import { AppLock } from '../components/AppLock/AppLock';
import { RowFileDrop } from '../components/Attachments/RowFileDrop';
import { PurchaseRecovery } from '../components/Billing/PurchaseRecovery';
import { DesktopHost } from '../components/Desktop/DesktopHost';
import { PushHost } from '../components/Notifications/PushHost';
import { TaskMenuHost } from '../components/Task/TaskMenuHost';
import { useCurrentRoute } from '../hooks/useCurrentRoute';
import { useLayout } from '../hooks/useLayout';
import { OpenTaskContext } from '../hooks/useOpenTask';
import { AppShortcuts } from './AppShortcuts';
import { getPlacement } from './routeTree';
import { Sidebar } from './Sidebar';
import { openTaskInPane, TaskPane } from './TaskPane';

/** Lays out the sidebar and the task pane around the screens. */
export function AppFrame({ isSignedIn, children }) {
  const { isWide, hasDetailPane } = useLayout();
  const isPublicRoute = useCurrentRoute((route) => getPlacement(route.name) === 'public');
  const showsAccount = isSignedIn && !isPublicRoute;
  return (
    <OpenTaskContext value={hasDetailPane ? openTaskInPane : null}>
      <View style={styles.frame}>
        {showsAccount && isWide && <Sidebar />}
        <View role="main" style={styles.main}>
          {children}
        </View>
        {showsAccount && <TaskPane />}
        {showsAccount && <AppShortcuts />}
        {isSignedIn && <AppLock />}
        <PushHost />
        <DesktopHost showsAccount={showsAccount} />
        <PurchaseRecovery />
        {showsAccount && <QuickAddHost />}
        {showsAccount && <TaskMenuHost />}
        {showsAccount && <RowFileDrop />}
      </View>
    </OpenTaskContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
