import { createLazyComponent } from '../components/createLazyComponent';
import { HomeScreen } from '../screens/HomeScreen';
import { LoadingScreen } from '../screens/LoadingScreen';
import { ProjectScreen } from '../screens/ProjectScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TaskScreen } from '../screens/TaskScreen';

/** A route's `getComponent` for a screen outside the start bundle. */
function loadLazily(importScreen) {
  const LazyScreen = createLazyComponent(importScreen, LoadingScreen);
  return () => LazyScreen;
}

// `placement` is 'tab', 'home' (in Home's stack, with the tab bar), 'stack' (over the tabs),
// 'signedOut', or 'public' (reachable signed in or out).
// `nested` is the linking config of a navigator that the screen renders itself.
export const ROUTES = [
  {
    name: 'Home',
    path: '/',
    placement: 'tab',
    icon: 'home',
    labelKey: 'tabs.home',
    getComponent: () => HomeScreen,
  },
  {
    name: 'MyTasks',
    path: '/my-tasks',
    placement: 'tab',
    icon: 'grid',
    labelKey: 'tabs.myTasks',
    getComponent: loadLazily(() => import('../screens/MyTasksScreen')),
  },
  {
    name: 'Calendar',
    path: '/calendar',
    placement: 'tab',
    icon: 'calendar',
    labelKey: 'tabs.calendar',
    getComponent: loadLazily(() => import('../screens/CalendarScreen')),
  },
  {
    name: 'Search',
    path: '/search',
    placement: 'tab',
    icon: 'search',
    labelKey: 'tabs.search',
    getComponent: loadLazily(() => import('../screens/SearchScreen')),
  },
  {
    name: 'Reports',
    path: '/reports',
    placement: 'tab',
    icon: 'bar-chart-2',
    labelKey: 'tabs.reports',
    getComponent: loadLazily(() => import('../screens/ReportsScreen')),
  },
  {
    name: 'Project',
    path: '/projects/:projectId',
    placement: 'home',
    getComponent: () => ProjectScreen,
  },
  {
    name: 'Trash',
    path: '/projects/:projectId/trash',
    placement: 'home',
    getComponent: loadLazily(() => import('../screens/TrashScreen')),
  },
  {
    name: 'PasteTasks',
    path: '/projects/:projectId/paste',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/PasteTasksScreen')),
  },
  {
    name: 'Import',
    path: '/import',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/ImportScreen')),
  },
  {
    name: 'Upgrade',
    path: '/upgrade',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/UpgradeScreen')),
  },
  {
    name: 'Person',
    path: '/people/:userId',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/PersonScreen')),
  },
  {
    name: 'UnsentEdits',
    path: '/unsent-edits',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/UnsentEditsScreen')),
  },
  { name: 'Task', path: '/tasks/:taskId', placement: 'stack', getComponent: () => TaskScreen },
  {
    name: 'Notifications',
    path: '/notifications',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/NotificationsScreen')),
  },
  {
    name: 'Integrations',
    path: '/settings/integrations',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/IntegrationsScreen')),
  },
  {
    name: 'Integration',
    path: '/settings/integrations/:topic',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/IntegrationScreen')),
  },
  {
    name: 'NewTask',
    path: '/new-task',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/NewTaskScreen')),
  },
  {
    name: 'AddTask',
    path: '/add',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/AddTaskScreen')),
  },
  {
    name: 'IncomingShare',
    path: '/expo-sharing',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/IncomingShareScreen')),
  },
  {
    name: 'Settings',
    path: '/settings',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/SettingsScreen')),
  },
  {
    name: 'DeleteAccount',
    path: '/delete-account',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/DeleteAccountScreen')),
  },
  {
    name: 'ProjectSettings',
    path: '/projects/:projectId/settings',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/ProjectSettingsScreen')),
  },
  {
    name: 'Team',
    path: '/teams/:teamId',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/TeamScreen')),
  },
  {
    name: 'Invitations',
    path: '/invitations',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/InvitationsScreen')),
  },
  {
    name: 'SortInbox',
    path: '/inbox/sort',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/SortInboxScreen')),
  },
  {
    name: 'Coaching',
    path: '/coaching',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/CoachingScreen')),
  },
  {
    name: 'WeeklyReview',
    path: '/coaching/review',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/WeeklyReviewScreen')),
  },
  { name: 'SignIn', path: '/sign-in', placement: 'signedOut', getComponent: () => SignInScreen },
  {
    name: 'SignInLink',
    path: '/sign-in-link/:token',
    placement: 'public',
    getComponent: loadLazily(() => import('../screens/SignInLinkScreen')),
  },
  {
    name: 'ResetPassword',
    path: '/reset-password/:token',
    placement: 'public',
    getComponent: loadLazily(() => import('../screens/ResetPasswordScreen')),
  },
  {
    name: 'VerifyEmail',
    path: '/verify-email/:token',
    placement: 'public',
    getComponent: loadLazily(() => import('../screens/VerifyEmailScreen')),
  },
  {
    name: 'InvitationLink',
    path: '/invitation/:token',
    placement: 'public',
    getComponent: loadLazily(() => import('../screens/InvitationLinkScreen')),
  },
  {
    name: 'ClientLink',
    path: '/client/:token',
    nested: {
      initialRouteName: 'ClientProject',
      screens: { ClientProject: '', ClientTask: 'tasks/:taskId' },
    },
    placement: 'public',
    getComponent: loadLazily(() => import('../screens/ClientLinkScreen')),
  },
];
