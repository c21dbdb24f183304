import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { unrevealedBadgeKeysAtom } from "../../../atoms/badgeAtoms";
import { Medal } from "../../../components/Medal";
import { MedalCelebration } from "../../../components/MedalCelebration";
import { dismissedGoalIdsAtom, goalProgressListAtom } from "../atoms";
import { useGoalActions } from "../hooks/useGoalActions";
import { useGoalTexts } from "../hooks/useGoalTexts";
import type { GoalProgress } from "../services/goalProgress";
import { GoalBeadRing } from "./GoalBeadRing";

function CompletedGoalDialog({ progress }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const { saveGoal } = useGoalActions();
  const { statusText, termsText, metDaysText } = useGoalTexts(progress);
  const setDismissedIds = useSetAtom(dismissedGoalIdsAtom);
  const { goal, totalBowCount } = progress;

  async function dismissCelebration() {
    if (!(await saveGoal({ ...goal, isCelebrated: true }))) {
      setDismissedIds((ids) => [...ids, goal.id]);
    }
  }

  return (
    <MedalCelebration
      overline={termsText}
      title={statusText}
      message={t("goal.celebration", { metDays: metDaysText, totalBowCount })}
      onDismiss={dismissCelebration}
    >
      <GoalBeadRing dayCount={goal.dayCount} days={progress.days} width={224}>
        <Medal category="milestone" face={{ icon: "hands-pray" }} size={120} />
      </GoalBeadRing>
    </MedalCelebration>
  );
}

/** Celebrates a completed goal once, while its screen has the focus and after any new badge. */
export function GoalCelebration() {
  const isFocused = useIsFocused();
  const hasNewBadge = useAtomValue(unrevealedBadgeKeysAtom).length > 0;
  const dismissedIds = useAtomValue(dismissedGoalIdsAtom);
  const progress = useAtomValue(goalProgressListAtom).find(
    ({ goal, status }) =>
      status === "completed" && !goal.isCelebrated && !dismissedIds.includes(goal.id),
  );
  return progress && isFocused && !hasNewBadge ? (
    <CompletedGoalDialog key={progress.goal.id} progress={progress} />
  ) : null;
}
