import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InTabsContext } from '../components/ScreenFrame';
import { PrivacyCover } from '../screens/shell/PrivacyCover';
import { TabBar } from '../screens/shell/TabBar';
import { layerLayout } from './layers';
import { TAB_ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

const screenLayout = ({ route, children }) =>
  layerLayout({ children: <PrivacyCover route={route}>{children}</PrivacyCover> });

export function GuestTabs() {
  return (
    <InTabsContext value>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.entries(TAB_ROUTES).map(([path, screen]) => (
          <Tabs.Screen key={path} name={path} component={screen} />
        ))}
      </Tabs.Navigator>
    </InTabsContext>
  );
}
