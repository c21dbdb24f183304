import { type Report, REPORT_REASONS } from "@hapjang/contracts/api/reports";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

interface ReportReasonPickerProps {
  value: Report["reason"] | null;
  onChange(reason: Report["reason"]): void;
}

export function ReportReasonPicker({ value, onChange }: ReportReasonPickerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t("groups.report.reasonLabel")} style={styles.group}>
      {REPORT_REASONS.map((reason) => (
        <TouchableRipple
          key={reason}
          role="radio"
          aria-checked={reason === value}
          onPress={() => onChange(reason)}
        >
          <View style={styles.option}>
            <AppIcon
              name={reason === value ? "radiobox-marked" : "radiobox-blank"}
              color={reason === value ? colors.primary : colors.outline}
            />
            <Text variant="bodyLarge" style={styles.label}>
              {t(`groups.report.reasons.${reason}`)}
            </Text>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The ripple spans the dialog's full width.
  group: { marginHorizontal: -spacing.lg },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
