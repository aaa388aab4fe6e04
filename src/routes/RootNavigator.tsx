import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDestinations } from './destinations';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routeParams';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useRealtimeSync } from '../hooks/useRealtimeSync';
import { SwitchBusinessScreen } from '../pages/auth/SwitchBusinessScreen';
import { DocumentDetailScreen } from '../pages/documents/DocumentDetailScreen';
import { InvoiceViewScreen } from '../pages/documents/InvoiceViewScreen';
import { EventDetailScreen } from '../pages/events/EventDetailScreen';
import { StaffEventsScreen } from '../pages/events/StaffEventsScreen';
import { ReceiptDetailScreen } from '../pages/live/ReceiptDetailScreen';
import { ReportScreen } from '../pages/reports/ReportScreen';
import { ChangePasswordScreen } from '../pages/settings/ChangePasswordScreen';
import { DataDeletionScreen } from '../pages/settings/DataDeletionScreen';
import { DevicesScreen } from '../pages/settings/DevicesScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { tools } = useDestinations();
  useRealtimeSync();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainTabs} />
        {tools.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        <Stack.Screen name="ReceiptDetail" component={ReceiptDetailScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="StaffEvents" component={StaffEventsScreen} />
        <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
        <Stack.Screen name="InvoiceView" component={InvoiceViewScreen} />
        <Stack.Screen
          name="Report"
          component={ReportScreen}
          // The full-width back gesture of iOS 26 would compete with the table's column swipe.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        <Stack.Screen name="SwitchBusiness" component={SwitchBusinessScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
