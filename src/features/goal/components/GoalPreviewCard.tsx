import { useTranslation } from "react-i18next";

import { DawnMessageCard } from "../../../components/DawnMessageCard";
import { useFormatters } from "../../../hooks/useFormatters";
import { type GoalFormInput, goalFormSchema } from "../services/goalFormSchema";
import { getGoalEndDate } from "../services/goalProgress";

/** What the form's current values add up to. */
export function GoalPreviewCard({
  dailyBowCount,
  dayCount,
  startDate,
}: Omit<GoalFormInput, "intention">) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: validBowCount } = goalFormSchema.shape.dailyBowCount.safeParse(dailyBowCount);
  return (
    <DawnMessageCard
      title={
        validBowCount
          ? t("goal.editor.totalBows", { totalBowCount: validBowCount * dayCount })
          : t("goal.editor.dayCountOption", { dayCount })
      }
      message={t("goal.editor.endsOn", {
        date: formatDate(getGoalEndDate({ startDate, dayCount }), "full"),
      })}
    />
  );
}
