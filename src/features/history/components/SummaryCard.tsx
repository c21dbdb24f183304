import type { OffsetDateTime } from "@hapjang/contracts/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { type Stat, StatRow } from "../../../components/StatRow";
import { getLocalDate, getLocalTime } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme/spacing";
import { useFormatDay } from "../hooks/useFormatDay";

interface SummaryCardProps {
  startedAt: OffsetDateTime;
  chips: ReactNode;
  stats: Stat[];
  /** The session's main figure. */
  children: ReactNode;
}

/** The top card of a session's detail screen. */
export function SummaryCard({ startedAt, chips, stats, children }: SummaryCardProps) {
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  return (
    <OutlinedCard contentStyle={styles.card}>
      <SecondaryText variant="bodyMedium" style={styles.startTime}>
        {`${formatDay(getLocalDate(startedAt))} · ${formatTime(getLocalTime(startedAt))}`}
      </SecondaryText>
      {children}
      <View style={styles.chips}>{chips}</View>
      <Divider bold style={styles.divider} />
      <StatRow stats={stats} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  startTime: { textAlign: "center" },
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.xs },
  divider: { marginTop: spacing.xs, marginBottom: spacing.xxs },
});
