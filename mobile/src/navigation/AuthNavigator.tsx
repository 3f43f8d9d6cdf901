import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CodeScreen } from '../screens/auth/CodeScreen';
import { CompanySetupScreen } from '../screens/auth/CompanySetupScreen';
import { ForemanLinkScreen } from '../screens/auth/ForemanLinkScreen';
import { PinScreen } from '../screens/auth/PinScreen';
import type { AuthRoutes } from '../screens/auth/routes';
import { SignInScreen } from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
      <Stack.Screen name="ForemanLink" component={ForemanLinkScreen} />
      <Stack.Screen name="Pin" component={PinScreen} getId={({ params }) => params.linkToken} />
    </Stack.Navigator>
  );
}
