import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { t } = useTranslation();
  const label = t("onboarding.guide.progress", { stepNumber: stepIndex + 1, stepCount });
  return (
    <View style={styles.row}>
      <SecondaryText aria-hidden>{label}</SecondaryText>
      <View style={styles.bar}>
        <ProgressBar progress={(stepIndex + 1) / stepCount} accessibilityLabel={label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  bar: { flex: 1 },
});
