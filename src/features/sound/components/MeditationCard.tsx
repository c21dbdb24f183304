import { DAILY_MEDITATION_GOAL_MIN } from "@hapjang/contracts/limits";
import { secondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { todayStatAtom, weekStatsAtom } from "../../../atoms/recordAtoms";
import { AppIcon } from "../../../components/AppIcon";
import { ListCard } from "../../../components/ListCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { WeekDots } from "../../../components/WeekDots";
import { hasMeditation } from "../../../core/records/streaks";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { playerStateAtom } from "../atoms";
import { MeditationRing } from "./MeditationRing";
import { RunningMeditationRow } from "./RunningMeditationRow";

const RING_SIZE = 56;

export function MeditationCard() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { meditationMin, meditationSec } = useAtomValue(todayStatAtom);
  const weekStats = useAtomValue(weekStatsAtom);
  const { meditation } = useAtomValue(playerStateAtom);

  return (
    <ListCard>
      <View style={styles.row}>
        <MeditationRing
          size={RING_SIZE}
          progress={meditationSec / secondsInMinute / DAILY_MEDITATION_GOAL_MIN}
          color={colors.meditation}
          trackColor={colors.meditationContainer}
          accessibilityLabel={t("sound.today.ringLabel")}
        >
          <AppIcon name="meditation" color={colors.meditation} />
        </MeditationRing>
        <View style={styles.details}>
          <View>
            <Text variant="titleMedium">{t("sound.today.title")}</Text>
            <SecondaryText>
              {t(
                meditationMin > DAILY_MEDITATION_GOAL_MIN
                  ? "sound.today.minutes"
                  : "sound.today.minutesOfGoal",
                {
                  minutes: meditationMin,
                  goal: DAILY_MEDITATION_GOAL_MIN,
                },
              )}
            </SecondaryText>
          </View>
          <WeekDots
            weekStats={weekStats}
            isPracticeDay={hasMeditation}
            accessibilityLabel={t("sound.today.weekLabel", {
              count: weekStats.filter(hasMeditation).length,
            })}
            dotColor={colors.meditation}
            textColor={colors.onSurfaceVariant}
          />
        </View>
      </View>
      {meditation && <RunningMeditationRow meditation={meditation} iconSize={RING_SIZE} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.md },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
