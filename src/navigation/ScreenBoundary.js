import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '../screens/CrashScreen';

export function ScreenBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
