import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDestinations } from './destinations';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routeParams';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { SwitchBusinessScreen } from '../pages/auth/SwitchBusinessScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { tools } = useDestinations();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainTabs} />
        {tools.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        <Stack.Screen name="SwitchBusiness" component={SwitchBusinessScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
