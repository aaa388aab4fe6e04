import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useDestinations } from './destinations';
import { PillTabBar, TAB_BAR_OVERLAP } from './PillTabBar';
import type { TabParams } from './routeParams';
import { SideMenu } from './SideMenu';
import { TabBarOverlapContext } from '../components/layout/usePageScrollProps';
import { useIsTablet } from '../hooks/useIsTablet';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { playSelectionHaptic } from '../services/feedback';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  const isTablet = useIsTablet();
  const { tabs, tools } = useDestinations();
  // A user whose permissions allow no tab still needs the tools.
  const destinations = isTablet || tabs.length === 0 ? [...tabs, ...tools] : tabs;
  const Menu = isTablet ? SideMenu : PillTabBar;
  usePushNotifications();

  return (
    <TabBarOverlapContext value={isTablet ? 0 : TAB_BAR_OVERLAP}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
        tabBar={({ state, navigation }) => (
          <Menu
            destinations={destinations}
            selectedName={state.routes[state.index]?.name}
            onSelect={(name) => {
              playSelectionHaptic();
              navigation.navigate(name);
            }}
          />
        )}
      >
        {destinations.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </TabBarOverlapContext>
  );
}
