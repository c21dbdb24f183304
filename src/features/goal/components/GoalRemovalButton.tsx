import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAppTheme } from "../../../theme/themes";
import { useGoalActions } from "../hooks/useGoalActions";
import type { GoalProgress } from "../services/goalProgress";

/** Ends an active goal, and deletes any other. Both ask first. */
export function GoalRemovalButton({ progress: { goal, status } }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const today = useAtomValue(todayAtom);
  const { saveGoal, deleteGoal } = useGoalActions();
  // Held in state, so that an open dialog keeps its meaning if `status` changes at midnight.
  const [pendingAction, setPendingAction] = useState<"end" | "delete" | null>(null);
  const action = status === "active" ? "end" : "delete";

  async function confirmAction() {
    setPendingAction(null);
    if (pendingAction === "end") {
      await saveGoal({ ...goal, stopDate: today });
    } else if ((await deleteGoal(goal.id)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <AppButton textColor={colors.onSurfaceVariant} onPress={() => setPendingAction(action)}>
        {t(`goal.${action}.button`)}
      </AppButton>
      {pendingAction && (
        <ConfirmDialog
          title={t(`goal.${pendingAction}.title`)}
          message={t(`goal.${pendingAction}.message`)}
          confirmLabel={t(`goal.${pendingAction}.confirm`)}
          isDestructive
          onConfirm={confirmAction}
          onDismiss={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
