import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AuthStackParams } from './routeParams';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { SignInScreen } from '../pages/auth/SignInScreen';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
