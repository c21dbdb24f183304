import { DAILY_MEDITATION_GOAL_MIN } from "@hapjang/contracts/limits";
import type { MeditationSession } from "@hapjang/contracts/sessions";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { dayStatsAtom } from "../../../atoms/recordAtoms";
import { IconCircle } from "../../../components/IconCircle";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { SplitRow } from "../../../components/SplitRow";
import { getDayStat } from "../../../core/records/dayStats";
import { getLocalDate } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { formatClockDuration } from "../services/durationText";
import { StatusChip } from "./StatusChip";
import { SummaryCard } from "./SummaryCard";

function DailyGoalCard({ meditationMin }: { meditationMin: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const goal = DAILY_MEDITATION_GOAL_MIN;
  const title = t("history.meditation.dailyGoal", { goal });
  return (
    <OutlinedCard contentStyle={styles.goalCard}>
      <SplitRow>
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
        <SecondaryText>
          {meditationMin >= goal
            ? t("history.meditation.goalReached")
            : t("history.meditation.goalProgress", { minutes: meditationMin, goal })}
        </SecondaryText>
      </SplitRow>
      <ProgressBar
        accessibilityLabel={title}
        progress={meditationMin / goal}
        color={colors.meditation}
        trackColor={colors.meditationContainer}
      />
    </OutlinedCard>
  );
}

export function MeditationDetail({ session }: { session: MeditationSession }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { meditationMin } = getDayStat(useAtomValue(dayStatsAtom), getLocalDate(session.startedAt));
  const unit = t("history.units.minuteSymbol");

  return (
    <>
      <SummaryCard
        startedAt={session.startedAt}
        chips={
          session.completed ? (
            <StatusChip icon="check" tone="meditation" label={t("history.meditation.completed")} />
          ) : (
            <StatusChip
              icon="timer-sand"
              tone="neutral"
              label={t("history.meditation.endedEarly")}
            />
          )
        }
        stats={[
          { value: formatNumber(session.plannedMin), unit, label: t("history.meditation.planned") },
          { value: formatNumber(meditationMin), unit, label: t("history.meditation.dayTotal") },
        ]}
      >
        <View style={styles.figure}>
          <IconCircle icon="meditation" tone="meditation" size={72} />
          <Text
            variant="displayMedium"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.duration}
          >
            {formatClockDuration(session.actualSec)}
          </Text>
          <SecondaryText>{t("history.meditation.timeSat")}</SecondaryText>
        </View>
      </SummaryCard>
      <DailyGoalCard meditationMin={meditationMin} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "center", marginTop: spacing.xs },
  duration: { marginTop: spacing.md, marginBottom: -spacing.xs },
  goalCard: { gap: spacing.sm },
});
