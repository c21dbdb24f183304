import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppButton } from "../../../components/AppButton";
import { BadgeIcon } from "../../../components/BadgeIcon";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { getCompletedFraction } from "../../../core/badges/forecastBadges";
import type { BadgeForecast } from "../../../models/badges";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { useBadgeTexts } from "../hooks/useBadgeTexts";
import { BottomSheet } from "./BottomSheet";

interface BadgeDetailSheetProps {
  badge: BadgeForecast;
  onDismiss(): void;
}

export function BadgeDetailSheet({ badge, onDismiss }: BadgeDetailSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { summary } = useBadgeTexts(badge);
  const { key, earnedAt, sessionId } = badge;
  const name = t(`badges.names.${key}`);

  function openSession(id: string) {
    onDismiss();
    navigation.navigate("SessionDetail", { sessionId: id });
  }

  return (
    <BottomSheet accessibilityLabel={name} onDismiss={onDismiss}>
      <View style={styles.header}>
        <BadgeIcon badgeKey={key} size={136} isLocked={!earnedAt} />
        <Text role="heading" variant="titleLarge" style={styles.centeredText}>
          {name}
        </Text>
        <SecondaryText variant="bodyLarge" style={styles.centeredText}>
          {t(`badges.meanings.${key}`)}
        </SecondaryText>
      </View>
      <View style={[styles.rule, { backgroundColor: colors.background }]}>
        <SecondaryText variant="labelLarge">{t("badges.detail.howToEarn")}</SecondaryText>
        <Text variant="bodyLarge">{t(`badges.rules.${key}`)}</Text>
        {!earnedAt && badge.progress > 0 && (
          <View style={styles.progress}>
            <ProgressBar progress={getCompletedFraction(badge)} accessibilityLabel={name} />
          </View>
        )}
        {summary && (
          <Text variant="labelLarge" style={{ color: earnedAt ? colors.bowing : colors.primary }}>
            {summary}
          </Text>
        )}
        {badge.isShared && <SecondaryText>{t("badges.detail.shared")}</SecondaryText>}
      </View>
      {sessionId && (
        <AppButton mode="contained-tonal" onPress={() => openSession(sessionId)}>
          {t("badges.detail.viewSession")}
        </AppButton>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.xs },
  centeredText: { maxWidth: 300, textAlign: "center" },
  rule: { gap: spacing.xxs, padding: spacing.md, borderRadius: cornerRadius.card },
  progress: { marginTop: spacing.xs, marginBottom: spacing.xxs },
});
