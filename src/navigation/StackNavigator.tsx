import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AccountScreen } from "../features/account/screens/AccountScreen";
import { HealthScreen } from "../features/health/screens/HealthScreen";
import { AddSessionScreen } from "../features/history/screens/AddSessionScreen";
import { SessionDetailScreen } from "../features/history/screens/SessionDetailScreen";
import type { StackRoutes } from "../models/routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="AddSession" component={AddSessionScreen} />
      <Stack.Screen name="Health" component={HealthScreen} />
    </Stack.Navigator>
  );
}
