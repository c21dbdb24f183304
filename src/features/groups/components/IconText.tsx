import { StyleSheet, View } from "react-native";

import { AppIcon, type IconName } from "../../../components/AppIcon";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

export function IconText({ icon, children }: { icon: IconName; children: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <AppIcon name={icon} color={colors.primary} size={20} />
      <SecondaryText variant="bodyMedium" style={styles.text}>
        {children}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
