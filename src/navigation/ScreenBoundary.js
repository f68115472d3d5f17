import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '../screens/CrashScreen';
import { LoadingScreen } from '../screens/LoadingScreen';

export function ScreenBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Suspense fallback={<LoadingScreen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
