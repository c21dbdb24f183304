import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SecondaryText } from "../../../components/SecondaryText";
import { SectionHeading } from "../../../components/SectionHeading";
import { SplitRow } from "../../../components/SplitRow";
import type { BadgeForecast } from "../../../models/badges";
import { spacing } from "../../../theme/spacing";
import { BadgeTile } from "./BadgeTile";

interface BadgeSectionProps {
  title: string;
  badges: BadgeForecast[];
  onSelect(key: BadgeKey): void;
}

export function BadgeSection({ title, badges, onSelect }: BadgeSectionProps) {
  const { t } = useTranslation();
  const earnedCount = badges.filter((badge) => badge.earnedAt).length;
  return (
    <View>
      <SplitRow style={styles.header}>
        <SectionHeading>{title}</SectionHeading>
        <SecondaryText>
          {t("badges.earnedCount", { earnedCount, totalCount: badges.length })}
        </SecondaryText>
      </SplitRow>
      <View style={styles.grid}>
        {badges.map((badge) => (
          <BadgeTile key={badge.key} badge={badge} onPress={() => onSelect(badge.key)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.xxs },
  grid: { flexDirection: "row", flexWrap: "wrap", marginTop: spacing.xxs },
});
