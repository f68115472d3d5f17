import '../locales/i18n';
import '../services/desktop/installation';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceReminderSync } from '../components/Integrations/DeviceReminderSync';
import { KeyboardProvider } from '../components/ui/keyboard';
import { ToastHost } from '../components/ui/ToastHost';
import { useIsSignedIn } from '../hooks/data/useIsSignedIn';
import { useSession } from '../hooks/data/useSession';
import { useActiveTheme } from '../hooks/useActiveTheme';
import { CrashScreen } from '../screens/CrashScreen';
import { suppressUnmatchedMouseUp } from '../services/unmatchedMouseUp';
import { FONT_ASSETS } from '../theme/fontAssets';
import { ThemeContext } from '../theme/ThemeContext';
import { RootNavigator } from './RootNavigator';
import { usePreloadScreens } from './usePreloadScreens';

SplashScreen.preventAutoHideAsync();

function AppContent() {
  const { status } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A browser swaps fonts in as they arrive; a phone needs them before it lays out text.
  const canRenderText = Platform.OS === 'web' || areFontsLoaded || Boolean(fontError);
  const isReady = canRenderText && status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  usePreloadScreens();

  if (!isReady) return null;
  return (
    <>
      <RootNavigator isSignedIn={status === 'signedIn'} />
      <DeviceReminderSync />
    </>
  );
}

export function AppShell() {
  const theme = useActiveTheme();
  const backgroundColor = theme.colors.background;
  const colorScheme = theme.isDark ? 'dark' : 'light';
  // The sign-in form's buttons are at the bottom of the screen.
  const toastPosition = useIsSignedIn() ? 'bottom' : 'top';

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);
  useEffect(() => suppressUnmatchedMouseUp(), []);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor }, Platform.select({ web: { colorScheme } })]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
              <AppContent />
            </ErrorBoundary>
            <ToastHost position={toastPosition} />
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
