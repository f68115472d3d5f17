import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HasTabBarContext } from '../components/ui/Screen';
import { useLayout } from '../hooks/useLayout';
import { HOME, HOME_ROOT_ROUTE, HOME_TAB_ROUTE, listRoutes } from './routeTree';
import { renderScreenLayout, renderStackScreens, SCREEN_OPTIONS } from './screenElements';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function HomeNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name={HOME_ROOT_ROUTE} getComponent={HOME.getComponent} />
      {renderStackScreens(Stack, listRoutes('home'))}
    </Stack.Navigator>
  );
}

function renderTabLayout(layoutProps) {
  return <TabScene>{renderScreenLayout(layoutProps)}</TabScene>;
}

export function TabNavigator() {
  const { isWide } = useLayout();
  return (
    <HasTabBarContext value={!isWide}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderTabLayout}
        tabBar={(tabBarProps) => !isWide && <TabBar {...tabBarProps} />}>
        <Tabs.Screen name={HOME_TAB_ROUTE} component={HomeNavigator} />
        {listRoutes('tab').map(({ name, getComponent }) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}
