import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '../screens/CrashScreen';

export function ScreenBoundary({ onClose, children }) {
  return <ErrorBoundary fallback={<CrashScreen onClose={onClose} />}>{children}</ErrorBoundary>;
}
