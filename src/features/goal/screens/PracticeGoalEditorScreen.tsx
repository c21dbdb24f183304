import { DEFAULT_BOW_TARGET } from "@hapjang/contracts/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom, todayAtom } from "../../../atoms/deviceAtoms";
import { practiceGoalsAtom } from "../../../atoms/practiceGoalAtoms";
import { AppButton } from "../../../components/AppButton";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../models/routes";
import { GoalFields } from "../components/GoalFields";
import { useGoalActions } from "../hooks/useGoalActions";
import { goalFormSchema } from "../services/goalFormSchema";
import { getGoalEndDate } from "../services/goalProgress";

const DEFAULT_DAY_COUNT = 21;

export function PracticeGoalEditorScreen({ navigation, route }: ScreenProps<"PracticeGoalEditor">) {
  const { t } = useTranslation();
  const { generateId } = useAtomValue(deviceServicesAtom);
  const today = useAtomValue(todayAtom);
  const { saveGoal } = useGoalActions();
  const editedGoal = useAtomValue(practiceGoalsAtom).find(({ id }) => id === route.params?.goalId);
  // Generated once, so that a double tap cannot store two goals.
  const [goalId] = useState(() => editedGoal?.id ?? generateId());
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(goalFormSchema),
    mode: "onChange",
    defaultValues: {
      intention: editedGoal?.intention ?? "",
      dailyBowCount: String(editedGoal?.dailyBowCount ?? DEFAULT_BOW_TARGET),
      dayCount: editedGoal?.dayCount ?? DEFAULT_DAY_COUNT,
      startDate: editedGoal?.startDate ?? today,
    },
  });

  const submitForm = handleSubmit(async (fields) => {
    // A goal that now ends on another day has a new completion to celebrate.
    const isCelebrated =
      editedGoal?.isCelebrated === true && getGoalEndDate(editedGoal) === getGoalEndDate(fields);
    setIsSaved(await saveGoal({ ...fields, id: goalId, stopDate: null, isCelebrated }));
  });

  // An effect, because the guard must render as saved before the screen can close.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo("PracticeGoal", { goalId });
    }
  }, [goalId, isSaved, navigation]);

  return (
    <Screen title={t(editedGoal ? "goal.edit" : "goal.create")}>
      <GoalFields control={control} />
      {/* On a small phone the field's own error has scrolled out of view by now. */}
      {formState.isSubmitted && Object.keys(formState.errors).length > 0 && (
        <NoticeBanner icon="alert-circle-outline" tone="error" message={t("goal.editor.invalid")} />
      )}
      <AppButton mode="contained" disabled={formState.isSubmitting} onPress={submitForm}>
        {t(editedGoal ? "common.save" : "goal.editor.submit")}
      </AppButton>
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
