import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import type { HealthEntryType } from "../../../core/platform/HealthStore";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

const APPEARANCE_BY_TYPE = {
  workout: { icon: "hands-pray", tone: "bowing" },
  mindfulness: { icon: "meditation", tone: "meditation" },
} as const;

interface HealthTypeRowProps {
  type: HealthEntryType;
  isWritable: boolean;
}

export function HealthTypeRow({ type, isWritable }: HealthTypeRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = isWritable ? colors.primary : colors.onSurfaceVariant;
  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[type]}
      title={t(`health.${type}.title`)}
      description={t(`health.${type}.description`)}
      trailing={
        <>
          {isWritable && <AppIcon name="check-circle" color={color} size={18} />}
          <Text variant="labelLarge" style={[styles.status, { color }]}>
            {t(isWritable ? "health.on" : "health.off")}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { marginLeft: spacing.xxs },
});
