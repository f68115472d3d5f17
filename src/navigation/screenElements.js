import { getScreenId } from './routeTree';
import { Scene } from './Scene';
import { ScreenBoundary } from './ScreenBoundary';

export function renderScreenLayout({ children }) {
  return (
    <Scene>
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
