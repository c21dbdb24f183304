import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AccountScreen } from "../features/account/screens/AccountScreen";
import type { StackRoutes } from "../models/routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
