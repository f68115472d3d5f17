import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HasTabBarContext } from '../components/ui/Screen';
import { useLayout } from '../hooks/useLayout';
import { HOME, HOME_ROOT_ROUTE, HOME_TAB_ROUTE, listRoutes } from './routeTree';
import { STACK_OPTIONS, TAB_BACK_BEHAVIOR } from './Scene';
import { renderScreenLayout, renderStackScreens } from './screenElements';
import { TabBar } from './TabBar';
import { createLinkListeners, extendTabRouter } from './tabHistory';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function HomeNavigator() {
  const { isWide } = useLayout();
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenListeners={isWide ? createLinkListeners : undefined}
      screenLayout={renderScreenLayout}>
      <Stack.Screen name={HOME_ROOT_ROUTE} getComponent={HOME.getComponent} />
      {renderStackScreens(Stack, listRoutes('home'))}
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  const { isWide } = useLayout();
  return (
    <HasTabBarContext value={!isWide}>
      <Tabs.Navigator
        UNSTABLE_router={extendTabRouter}
        backBehavior={TAB_BACK_BEHAVIOR}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        tabBar={(tabBarProps) => !isWide && <TabBar {...tabBarProps} />}>
        <Tabs.Screen name={HOME_TAB_ROUTE} component={HomeNavigator} />
        {listRoutes('tab').map(({ name, getComponent }) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}
