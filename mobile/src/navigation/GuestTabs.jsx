import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InTabsContext } from '../components/ScreenFrame';
import { TabBar } from '../screens/shell/TabBar';
import { layerLayout } from './layers';
import { TAB_ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

export function GuestTabs() {
  return (
    <InTabsContext value>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={layerLayout}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.entries(TAB_ROUTES).map(([path, screen]) => (
          <Tabs.Screen key={path} name={path} component={screen} />
        ))}
      </Tabs.Navigator>
    </InTabsContext>
  );
}
