import { REQUIRED_HOLDER_COUNT } from "@hapjang/contracts/api/groups";
import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { OutlinedCard } from "../../../components/OutlinedCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { getSeriesName, type GroupSeries } from "../services/groupNames";
import { GroupMedal } from "./GroupMedal";

interface GatheringCardProps {
  badgeKey: BadgeKey;
  holderCount: number;
  isBadgeEarned: boolean;
}

export function GatheringCard({ badgeKey, holderCount, isBadgeEarned }: GatheringCardProps) {
  const { t } = useTranslation();
  const series: GroupSeries = { kind: "badge", badgeKey };
  const name = getSeriesName(t, series);

  return (
    <OutlinedCard contentStyle={styles.content}>
      <GroupMedal series={series} isLocked={!isBadgeEarned} />
      <View style={styles.text}>
        <Text variant="titleMedium">{name}</Text>
        {isBadgeEarned && <SecondaryText>{t("groups.list.holdsBadge")}</SecondaryText>}
        <SecondaryText style={styles.holderCount}>
          {t("groups.list.holders", { count: holderCount, requiredCount: REQUIRED_HOLDER_COUNT })}
        </SecondaryText>
        <ProgressBar progress={holderCount / REQUIRED_HOLDER_COUNT} accessibilityLabel={name} />
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
  holderCount: { marginBottom: spacing.xs },
});
