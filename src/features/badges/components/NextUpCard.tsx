import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { BadgeIcon } from "../../../components/BadgeIcon";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { getCompletedFraction } from "../../../core/badges/forecastBadges";
import type { BadgeForecast } from "../../../models/badges";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { useBadgeTexts } from "../hooks/useBadgeTexts";

/** The next badge, at the top of the Badges screen. */
export function NextUpCard({ badge, onPress }: { badge: BadgeForecast; onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { summary } = useBadgeTexts(badge);
  const name = t(`badges.names.${badge.key}`);

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.content}>
        <BadgeIcon badgeKey={badge.key} size={72} />
        <View style={styles.texts}>
          <Text variant="labelLarge" style={{ color: colors.primary }}>
            {t("badges.nextUp")}
          </Text>
          <Text variant="titleMedium">{name}</Text>
          <SecondaryText>{summary ?? t(`badges.rules.${badge.key}`)}</SecondaryText>
          {badge.progress > 0 && (
            <View style={styles.progress}>
              <ProgressBar
                progress={getCompletedFraction(badge)}
                accessibilityLabel={name}
                trackColor={colors.surface}
              />
            </View>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: cornerRadius.card },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  progress: { marginTop: spacing.xs },
});
