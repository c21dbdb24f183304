import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { BottomNavigation } from "react-native-paper";

import { useAppTheme } from "../theme/themes";

export function MaterialTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useAppTheme();
  return (
    <BottomNavigation.Bar
      navigationState={state}
      safeAreaInsets={insets}
      style={{ backgroundColor: colors.tabBar }}
      activeIndicatorStyle={styles.activeIndicator}
      getLabelText={({ route }) => descriptors[route.key]?.options.title}
      getAccessibilityLabel={({ route }) => descriptors[route.key]?.options.title}
      renderIcon={({ route, focused, color }) =>
        descriptors[route.key]?.options.tabBarIcon?.({ focused, color, size: 24 })
      }
      onTabPress={({ route }) => navigation.navigate(route.name)}
    />
  );
}

const styles = StyleSheet.create({
  // Five of Paper's 64-point indicators would touch both edges of a 320-point screen.
  activeIndicator: { width: 56 },
});
