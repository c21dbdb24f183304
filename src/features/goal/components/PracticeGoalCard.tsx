import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconCircle } from "../../../components/IconCircle";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { spacing } from "../../../theme/spacing";
import { goalProgressListAtom } from "../atoms";
import { type GoalProgress, isGoalOpen } from "../services/goalProgress";
import { GoalCelebration } from "./GoalCelebration";
import { GoalSummaryCard } from "./GoalSummaryCard";

function isCompletedToday({ goal, status, dayNumber }: GoalProgress): boolean {
  return status === "completed" && dayNumber === goal.dayCount;
}

/** Today's card: each current goal, or an invitation to make one. */
export function PracticeGoalCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentGoals = useAtomValue(goalProgressListAtom).filter(
    (progress) => isGoalOpen(progress) || isCompletedToday(progress),
  );

  return (
    <>
      {currentGoals.map((progress) => (
        <GoalSummaryCard
          key={progress.goal.id}
          progress={progress}
          onPress={() => navigation.navigate("PracticeGoal", { goalId: progress.goal.id })}
        />
      ))}
      {currentGoals.length === 0 && (
        <ListCard>
          <ListRow
            leading={
              <View style={styles.icon}>
                <IconCircle icon="hands-pray" tone="bowing" size={56} />
              </View>
            }
            title={t("goal.create")}
            description={t("goal.invitation")}
            onPress={() => navigation.navigate("PracticeGoal")}
          />
        </ListCard>
      )}
      <GoalCelebration />
    </>
  );
}

const styles = StyleSheet.create({
  // Makes the row as tall as Today's other cards.
  icon: { marginVertical: spacing.xxs },
});
