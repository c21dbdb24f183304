import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { DawnCard } from "../../../components/DawnCard";
import { Medal } from "../../../components/Medal";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { useGoalTexts } from "../hooks/useGoalTexts";
import type { GoalProgress } from "../services/goalProgress";
import { GoalBeadRing } from "./GoalBeadRing";

const MAX_FONT_SCALE = 1.15;

export function GoalHeroCard({ progress }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const { statusText, termsText, metDaysText, dateRangeText } = useGoalTexts(progress);
  const { goal, status, dayNumber, metDayCount } = progress;
  const figure = { upcoming: 1 - dayNumber, active: dayNumber, ended: metDayCount };

  return (
    <DawnCard groundHeight={64} style={styles.card}>
      <View accessible role="img" aria-label={`${statusText}, ${metDaysText}`} style={styles.ring}>
        <GoalBeadRing dayCount={goal.dayCount} days={progress.days} width="100%">
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.overline}
          >
            {status === "completed" || status === "ended"
              ? statusText
              : t(`goal.hero.above.${status}`)}
          </Text>
          {status === "completed" ? (
            <Medal category="milestone" face={{ icon: "hands-pray" }} size={112} />
          ) : (
            <>
              <Text
                variant="displayLarge"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.figure}
              >
                {figure[status]}
              </Text>
              <Text variant="bodyLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
                {t(`goal.hero.below.${status}`, { count: figure[status], dayCount: goal.dayCount })}
              </Text>
            </>
          )}
        </GoalBeadRing>
      </View>
      <Text variant="titleMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {termsText}
      </Text>
      <Text variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.dates}>
        {dateRangeText}
      </Text>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  ring: { alignItems: "center", marginBottom: spacing.md },
  overline: { color: dawnColors.gold, marginBottom: spacing.xs },
  // Newsreader's figures sit high in their line.
  figure: { color: dawnColors.text, marginBottom: -spacing.sm },
  text: { color: dawnColors.text, textAlign: "center" },
  dates: { color: dawnColors.secondaryText, marginTop: 2, textAlign: "center" },
});
