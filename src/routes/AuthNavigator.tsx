import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { AuthStackParams } from './routeParams';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { ForgotPasswordScreen } from '../pages/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../pages/auth/ResetPasswordScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
