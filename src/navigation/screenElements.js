import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '../screens/CrashScreen';
import { LoadingScreen } from '../screens/LoadingScreen';
import { getScreenId } from './routeTree';

export const SCREEN_OPTIONS = { headerShown: false };

export function renderScreenLayout({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Suspense fallback={<LoadingScreen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

export function renderStackScreens(Stack, routes) {
  return routes.map((route) => (
    <Stack.Screen
      key={route.name}
      name={route.name}
      getComponent={route.getComponent}
      getId={({ params }) => getScreenId(route, params)}
    />
  ));
}
