import { getScreenId, HOME_ROOT_ROUTE } from './routeTree';
import { Scene } from './Scene';
import { ScreenBoundary } from './ScreenBoundary';

export function renderScreenLayout({ route, children }) {
  // Home lies beneath every deep link, and should not delay it.
  return (
    <Scene isLazy={route.name === HOME_ROOT_ROUTE}>
      <ScreenBoundary>{children}</ScreenBoundary>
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
