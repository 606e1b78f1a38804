import { InTabsContext } from '../components/ScreenFrame';
import { PrivacyCover } from '../screens/shell/PrivacyCover';
import { TabBar } from '../screens/shell/TabBar';
import { TAB_ROUTES } from './routes';
import { Tabs } from './Tabs';

const screenLayout = ({ route, children }) => <PrivacyCover route={route}>{children}</PrivacyCover>;

export function GuestTabs() {
  return (
    <InTabsContext value>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.entries(TAB_ROUTES).map(([path, screen]) => (
          <Tabs.Screen key={path} name={path} getComponent={screen} />
        ))}
      </Tabs.Navigator>
    </InTabsContext>
  );
}
