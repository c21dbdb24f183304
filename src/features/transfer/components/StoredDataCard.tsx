import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { personalVersesAtom } from "../../../atoms/personalVerseAtoms";
import { practiceGoalsAtom } from "../../../atoms/practiceGoalAtoms";
import { recordsAtom } from "../../../atoms/recordAtoms";
import { DawnCard } from "../../../components/DawnCard";
import { StatRow } from "../../../components/StatRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";

const RIDGE_HEIGHT = 36;

/** Counts what an export would hold. */
export function StoredDataCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { bowSessions, meditationSessions } = useAtomValue(recordsAtom);
  const verseCount = useAtomValue(personalVersesAtom).size;
  const goalCount = useAtomValue(practiceGoalsAtom).length;

  const buildStat = (key: "sessions" | "verses" | "goals", count: number) => ({
    value: formatNumber(count),
    label: t(`transfer.stored.${key}`, { count }),
  });

  return (
    <DawnCard ridgeHeight={RIDGE_HEIGHT} groundHeight={spacing.xs} style={styles.card}>
      <Text variant="labelLarge" style={styles.title}>
        {t("transfer.stored.title")}
      </Text>
      <StatRow
        stats={[
          buildStat("sessions", bowSessions.length + meditationSessions.length),
          buildStat("verses", verseCount),
          buildStat("goals", goalCount),
        ]}
        valueColor={dawnColors.text}
        labelColor={dawnColors.text}
      />
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingBottom: RIDGE_HEIGHT + spacing.md },
  title: { color: dawnColors.gold, textAlign: "center" },
});
