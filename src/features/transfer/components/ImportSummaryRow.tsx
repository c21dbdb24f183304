import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { IconName } from "../../../components/AppIcon";
import { IconCircle } from "../../../components/IconCircle";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import type { ImportCategory } from "../services/importData";
import type { MergeCounts } from "../services/mergeRules";

const COUNT_KEYS = ["addedCount", "keptCount", "deletedCount", "overLimitCount"] as const;

const ICON_BY_CATEGORY: Record<ImportCategory, IconName> = {
  sessions: "calendar-month-outline",
  personalVerses: "pencil-outline",
  practiceGoals: "hands-pray",
  cueRules: "vibrate",
  soundMixes: "waveform",
  settings: "cog-outline",
};

interface ImportSummaryRowProps {
  category: ImportCategory;
  counts: MergeCounts;
}

/** Renders nothing for a category of which the file held no item. */
export function ImportSummaryRow({ category, counts }: ImportSummaryRowProps) {
  const { t } = useTranslation();
  const lines = COUNT_KEYS.flatMap((key) => {
    const count = counts[key];
    return count ? [t(`transfer.summary.${key}`, { count })] : [];
  });
  if (lines.length === 0) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <IconCircle
        icon={ICON_BY_CATEGORY[category]}
        tone={counts.addedCount > 0 ? "meditation" : "neutral"}
      />
      <View style={styles.texts}>
        <Text variant="titleMedium">{t(`transfer.sections.${category}`)}</Text>
        {lines.map((line) => (
          <SecondaryText key={line}>{line}</SecondaryText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  texts: { flex: 1 },
});
