import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { HomeScreen } from '@/screens/home/HomeScreen';
import { PurchaseDetailScreen } from '@/screens/purchases/PurchaseDetailScreen';
import { PurchaseFormScreen } from '@/screens/purchases/PurchaseFormScreen';
import { PurchaseListScreen } from '@/screens/purchases/PurchaseListScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShipmentDetailScreen } from '@/screens/shipments/ShipmentDetailScreen';
import { ShipmentFormScreen } from '@/screens/shipments/ShipmentFormScreen';
import { ShipmentListScreen } from '@/screens/shipments/ShipmentListScreen';
import { TextDetailScreen } from '@/screens/texts/TextDetailScreen';
import { TextFormScreen } from '@/screens/texts/TextFormScreen';
import { TextListScreen } from '@/screens/texts/TextListScreen';
import { navigationTheme } from '@/theme/libraryThemes';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ShipmentList" component={ShipmentListScreen} />
        <Stack.Screen name="ShipmentDetail" component={ShipmentDetailScreen} />
        <Stack.Screen name="ShipmentForm" component={ShipmentFormScreen} />
        <Stack.Screen name="PurchaseList" component={PurchaseListScreen} />
        <Stack.Screen name="PurchaseDetail" component={PurchaseDetailScreen} />
        <Stack.Screen name="PurchaseForm" component={PurchaseFormScreen} />
        <Stack.Screen name="TextList" component={TextListScreen} />
        <Stack.Screen name="TextDetail" component={TextDetailScreen} />
        <Stack.Screen name="TextForm" component={TextFormScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
