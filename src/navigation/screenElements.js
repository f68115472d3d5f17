import { getPlacement, getScreenId, HOME_ROOT_ROUTE } from './routeTree';
import { Scene } from './Scene';
import { ScreenBoundary } from './ScreenBoundary';

export function renderScreenLayout({ route, navigation, children }) {
  const coversTabs = getPlacement(route.name) === 'stack';
  // Home lies beneath every deep link, and should not delay it.
  return (
    <Scene isLazy={route.name === HOME_ROOT_ROUTE}>
      <ScreenBoundary onClose={coversTabs ? () => navigation.goBack() : undefined}>
        {children}
      </ScreenBoundary>
    </Scene>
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
