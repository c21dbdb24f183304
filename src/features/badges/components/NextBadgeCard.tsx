import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { BadgeIcon } from "../../../components/BadgeIcon";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { SplitRow } from "../../../components/SplitRow";
import { getCompletedFraction } from "../../../core/badges/forecastBadges";
import type { BadgeForecast } from "../../../models/badges";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { nextBadgeAtom } from "../atoms";
import { useBadgeTexts } from "../hooks/useBadgeTexts";

function BadgeCard({ badge }: { badge: BadgeForecast }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { caption, summary } = useBadgeTexts(badge);
  const name = t(`badges.names.${badge.key}`);

  return (
    <OutlinedCard
      onPress={() => navigation.navigate("Tabs", { screen: "Badges" })}
      contentStyle={styles.content}
    >
      <BadgeIcon badgeKey={badge.key} size={56} isLocked={!summary} />
      <View style={styles.texts}>
        <Text variant="titleMedium">{name}</Text>
        <SplitRow>
          <SecondaryText>{t("badges.nextBadge")}</SecondaryText>
          {summary && <SecondaryText>{caption}</SecondaryText>}
        </SplitRow>
        {badge.progress > 0 && (
          <View style={styles.progress}>
            <ProgressBar
              progress={getCompletedFraction(badge)}
              accessibilityLabel={name}
              color={badge.category === "meditation" ? colors.meditation : colors.bowingFill}
            />
          </View>
        )}
      </View>
      {!summary && <AppIcon name="chevron-right" color={colors.onSurfaceVariant} />}
    </OutlinedCard>
  );
}

/** Today's card. It is left out when no badge remains. */
export function NextBadgeCard() {
  const badge = useAtomValue(nextBadgeAtom);
  return badge ? <BadgeCard badge={badge} /> : null;
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
  progress: { marginTop: spacing.xs },
});
