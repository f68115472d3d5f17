import { HomeScreen } from '../screens/HomeScreen';
import { ProjectScreen } from '../screens/ProjectScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TaskScreen } from '../screens/TaskScreen';
import { loadLazily } from './lazyScreens';

// `placement` is 'tab', 'home' (in Home's stack, with the tab bar), 'stack' (over the tabs),
// 'signedOut', or 'public' (reachable signed in or out).
export const ROUTES = [
  {
    name: 'Project',
    path: '/projects/:projectId',
    placement: 'home',
    getComponent: () => ProjectScreen,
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
    name: 'Reports',
    path: '/reports',
    placement: 'tab',
    icon: 'bar-chart-2',
    labelKey: 'tabs.reports',
    getComponent: loadLazily(() => import('../screens/ReportsScreen')),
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
    name: 'UnsentEdits',
    path: '/unsent-edits',
    placement: 'stack',
    getComponent: loadLazily(() => import('../screens/UnsentEditsScreen')),
  },
  {
    name: 'Trash',
    path: '/projects/:projectId/trash',
    placement: 'home',
    getComponent: loadLazily(() => import('../screens/TrashScreen')),
  },
  {
    name: 'Home',
    path: '/',
    placement: 'tab',
    icon: 'home',
    labelKey: 'tabs.home',
    getComponent: () => HomeScreen,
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
  { name: 'SignIn', path: '/sign-in', placement: 'signedOut', getComponent: () => SignInScreen },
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
];
