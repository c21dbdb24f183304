import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { AppIcon, type IconName } from "../components/AppIcon";
import { useSessionExpiryRedirect } from "../features/account/hooks/useSessionExpiryRedirect";
import { BadgeReveal } from "../features/badges/components/BadgeReveal";
import { BadgesScreen } from "../features/badges/screens/BadgesScreen";
import { GroupsScreen } from "../features/groups/screens/GroupsScreen";
import { HistoryScreen } from "../features/history/screens/HistoryScreen";
import { SoundsScreen } from "../features/sound/screens/SoundsScreen";
import { useNotificationNavigation } from "../hooks/useNotificationNavigation";
import type { TabRoutes } from "../models/routes";
import { MaterialTabBar } from "./MaterialTabBar";
import { TodayScreen } from "./TodayScreen";

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: "weather-sunset",
  History: "calendar-month-outline",
  Sounds: "waveform",
  Badges: "decagram-outline",
  Groups: "account-group-outline",
};

export function TabNavigator() {
  const { t } = useTranslation();
  useNotificationNavigation();
  useSessionExpiryRedirect();

  return (
    <>
      <Tab.Navigator
        tabBar={(tabBarProps) => <MaterialTabBar {...tabBarProps} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarIcon: ({ color }) => <AppIcon name={TAB_ICONS[route.name]} color={color} />,
        })}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Sounds" component={SoundsScreen} />
        <Tab.Screen name="Badges" component={BadgesScreen} />
        <Tab.Screen name="Groups" component={GroupsScreen} />
      </Tab.Navigator>
      <BadgeReveal />
    </>
  );
}
