import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { BadgeIcon } from "../../../components/BadgeIcon";
import { SecondaryText } from "../../../components/SecondaryText";
import type { BadgeForecast } from "../../../models/badges";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { useBadgeTexts } from "../hooks/useBadgeTexts";

export function BadgeTile({ badge, onPress }: { badge: BadgeForecast; onPress(): void }) {
  const { t } = useTranslation();
  const { caption } = useBadgeTexts(badge);

  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityHint={t(badge.earnedAt ? "badges.earnedHint" : "badges.lockedHint")}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.content}>
        <BadgeIcon badgeKey={badge.key} size={80} isLocked={!badge.earnedAt} />
        <Text variant="titleSmall" style={styles.name}>
          {t(`badges.names.${badge.key}`)}
        </Text>
        <SecondaryText style={styles.caption}>{caption}</SecondaryText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { width: "33.33%", borderRadius: cornerRadius.card },
  content: { alignItems: "center", paddingHorizontal: 2, paddingVertical: spacing.xs },
  name: { marginTop: spacing.xxs, textAlign: "center" },
  caption: { textAlign: "center" },
});
