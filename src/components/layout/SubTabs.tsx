import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SubTabBar } from './SubTabBar';
import { spacing } from '../../theme/metrics';

const TopTabs = createMaterialTopTabNavigator();

export interface SubTab {
  name: string;
  title: string;
  content: ReactElement;
}

/** Swipeable pages. A page mounts when it is first opened. */
export function SubTabs({ tabs }: { tabs: SubTab[] }): ReactElement {
  return (
    <TopTabs.Navigator
      backBehavior="none"
      tabBar={(props) => <SubTabBar {...props} />}
      screenOptions={{ lazy: true, sceneStyle: styles.scene }}
    >
      {tabs.map(({ name, title, content }) => (
        <TopTabs.Screen key={name} name={name} options={{ title }}>
          {() => content}
        </TopTabs.Screen>
      ))}
    </TopTabs.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { paddingTop: spacing.sm, backgroundColor: 'transparent' },
});
