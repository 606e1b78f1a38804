import { Tabs } from 'expo-router/tabs';
import { InTabsContext } from '../../components/ScreenFrame';
import { layerLayout } from './layers';
import { TAB_ICONS, TabBar } from './TabBar';

export function TabsLayout() {
  return (
    <InTabsContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={layerLayout}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.keys(TAB_ICONS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </InTabsContext>
  );
}
