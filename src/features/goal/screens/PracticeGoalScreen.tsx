import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { AppIconButton } from "../../../components/AppIconButton";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import type { ScreenProps } from "../../../models/routes";
import { goalProgressListAtom } from "../atoms";
import { GoalCelebration } from "../components/GoalCelebration";
import { GoalHeroCard } from "../components/GoalHeroCard";
import { GoalIntroduction } from "../components/GoalIntroduction";
import { GoalRemovalButton } from "../components/GoalRemovalButton";
import { GoalStatsCard } from "../components/GoalStatsCard";
import { GoalSummaryCard } from "../components/GoalSummaryCard";
import { IntentionCard } from "../components/IntentionCard";
import { MissedDaysCard } from "../components/MissedDaysCard";
import { isGoalOpen } from "../services/goalProgress";

/** Shows the goal that the route names, or else the introduction. Past goals follow either. */
export function PracticeGoalScreen({ navigation, route }: ScreenProps<"PracticeGoal">) {
  const { t } = useTranslation();
  const goalId = route.params?.goalId;
  const progressList = useAtomValue(goalProgressListAtom);
  const progress = progressList.find(({ goal }) => goal.id === goalId);
  const pastGoals = progressList.filter((other) => other !== progress && !isGoalOpen(other));

  return (
    <Screen
      title={t("goal.title")}
      actions={
        progress?.goal.stopDate === null && (
          <AppIconButton
            icon="pencil-outline"
            accessibilityLabel={t("goal.edit")}
            onPress={() => navigation.navigate("PracticeGoalEditor", { goalId })}
          />
        )
      }
    >
      {progress ? (
        <>
          <GoalHeroCard progress={progress} />
          {progress.goal.intention !== "" && <IntentionCard intention={progress.goal.intention} />}
          {progress.status !== "upcoming" && <GoalStatsCard progress={progress} />}
          <MissedDaysCard progress={progress} />
        </>
      ) : (
        <GoalIntroduction />
      )}
      {!progressList.some(isGoalOpen) && (
        <AppButton mode="contained" onPress={() => navigation.navigate("PracticeGoalEditor")}>
          {t(progressList.length > 0 ? "goal.createAnother" : "goal.create")}
        </AppButton>
      )}
      {progress && <GoalRemovalButton progress={progress} />}
      {pastGoals.length > 0 && <SectionHeading>{t("goal.pastGoals")}</SectionHeading>}
      {pastGoals.map((pastProgress) => (
        <GoalSummaryCard
          key={pastProgress.goal.id}
          progress={pastProgress}
          onPress={() => navigation.push("PracticeGoal", { goalId: pastProgress.goal.id })}
        />
      ))}
      <GoalCelebration />
    </Screen>
  );
}
