import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';

import { useServices } from '../hooks/data/useServices';
import { i18n } from '../locales/i18n';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { navigationRef } from '../services/navigationRef';
import { useTheme } from '../theme/ThemeContext';
import { AppFrame } from './AppFrame';
import { extendRootRouter } from './browserHistory';
import { getSignedOutStateFromPath, LINKING_CONFIG } from './linking';
import { getNestedTarget, listRoutes, TABS_ROUTE } from './routeTree';
import { STACK_OPTIONS } from './Scene';
import { renderScreenLayout, renderStackScreens } from './screenElements';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = {
  formatter: (options) =>
    options?.title ? i18n.t('documentTitle', { title: options.title }) : i18n.t('appName'),
};

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, card, border, text, link } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card, border, text, primary: link },
    };
  }, [colors, isDark]);
}

export function RootNavigator({ isSignedIn }) {
  const theme = useNavigationTheme();
  const { appUrl } = useServices().config;
  const linking = useMemo(
    () => ({
      prefixes: [createURL('/'), appUrl].filter(Boolean),
      config: LINKING_CONFIG,
      getStateFromPath: isSignedIn ? undefined : getSignedOutStateFromPath,
    }),
    [appUrl, isSignedIn]
  );

  // Screens navigate by route name alone. A name in another navigator arrives here.
  function handleUnhandledAction({ payload }) {
    if (!payload?.name) return;
    if (!isSignedIn) {
      navigationRef.navigate('SignIn', undefined, { pop: true });
      return;
    }
    const nestedTarget = getNestedTarget(payload.name, payload.params);
    if (nestedTarget) navigationRef.navigate(TABS_ROUTE, nestedTarget, { pop: true });
    else console.error(`No route named "${payload.name}" is registered for a signed-in user.`);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onUnhandledAction={handleUnhandledAction}>
      <AppFrame isSignedIn={isSignedIn}>
        <Stack.Navigator
          // Opens a deep link after the sign-in that it required.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          UNSTABLE_router={extendRootRouter}
          screenOptions={STACK_OPTIONS}
          screenLayout={renderScreenLayout}>
          {isSignedIn && <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />}
          {renderStackScreens(Stack, listRoutes(isSignedIn ? 'stack' : 'signedOut'))}
          {renderStackScreens(Stack, listRoutes('public'))}
          <Stack.Screen
            name="NotFound"
            component={NotFoundScreen}
            navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}
          />
        </Stack.Navigator>
      </AppFrame>
    </NavigationContainer>
  );
}
