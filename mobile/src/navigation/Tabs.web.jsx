import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer } from './Layer.web';

/** A tab is drawn when it is first opened, and then kept. */
function TabNavigator({ tabBar, ...props }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  const shown = state.routes[state.index].key;
  const [opened, setOpened] = useState([shown]);
  if (!opened.includes(shown)) setOpened([...opened, shown]);

  return render(
    <>
      <View style={styles.screens}>
        {state.routes
          .filter(({ key }) => opened.includes(key))
          .map(({ key }) => (
            <Layer key={key} isCovered={key !== shown}>
              {descriptors[key].render()}
            </Layer>
          ))}
      </View>
      {tabBar({ state, navigation, insets })}
    </>,
  );
}

export const Tabs = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  screens: { flex: 1, overflow: 'hidden' },
});
