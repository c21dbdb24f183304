import { MAX_BOW_COUNT, MIN_BOW_TARGET } from "@hapjang/contracts/limits";
import { countCharacters } from "@hapjang/contracts/text";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SecondaryText } from "../../../components/SecondaryText";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { TextField } from "../../../components/TextField";
import { GOAL_DAY_COUNTS, MAX_INTENTION_LENGTH } from "../../../models/practiceGoal";
import { spacing } from "../../../theme/spacing";
import type { GoalFormInput, GoalFormOutput } from "../services/goalFormSchema";
import { GoalPreviewCard } from "./GoalPreviewCard";
import { StartDateField } from "./StartDateField";

interface GoalFieldsProps {
  control: Control<GoalFormInput, unknown, GoalFormOutput>;
}

/** The text fields come first, where the keyboard does not cover them. */
export function GoalFields({ control }: GoalFieldsProps) {
  const { t } = useTranslation();
  const intention = useController({ control, name: "intention" });
  const dailyBowCount = useController({ control, name: "dailyBowCount" });
  const { field: dayCountField } = useController({ control, name: "dayCount" });
  const { field: startDateField } = useController({ control, name: "startDate" });

  return (
    <View style={styles.fields}>
      <TextField
        label={t("goal.editor.intention")}
        placeholder={t("goal.editor.intentionPlaceholder")}
        hint={t("goal.editor.intentionHint")}
        errorMessage={
          intention.fieldState.error &&
          t("goal.editor.intentionError", {
            max: MAX_INTENTION_LENGTH,
            length: countCharacters(intention.field.value.trim()),
          })
        }
        value={intention.field.value}
        onChangeText={intention.field.onChange}
        onBlur={intention.field.onBlur}
        multiline
        contentStyle={styles.intention}
      />
      <TextField
        label={t("goal.editor.dailyBowCount")}
        errorMessage={
          dailyBowCount.fieldState.error &&
          t("goal.editor.dailyBowCountError", { min: MIN_BOW_TARGET, max: MAX_BOW_COUNT })
        }
        value={dailyBowCount.field.value}
        onChangeText={dailyBowCount.field.onChange}
        onBlur={dailyBowCount.field.onBlur}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      <View style={styles.labelledField}>
        <SecondaryText aria-hidden variant="titleSmall">
          {t("goal.editor.dayCount")}
        </SecondaryText>
        <SegmentedControl
          accessibilityLabel={t("goal.editor.dayCount")}
          options={GOAL_DAY_COUNTS}
          value={dayCountField.value}
          getLabel={(dayCount) => t("goal.editor.dayCountOption", { dayCount })}
          onChange={dayCountField.onChange}
        />
      </View>
      <StartDateField value={startDateField.value} onChange={startDateField.onChange} />
      <GoalPreviewCard
        dailyBowCount={dailyBowCount.field.value}
        dayCount={dayCountField.value}
        startDate={startDateField.value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginBottom: spacing.xxs },
  labelledField: { gap: spacing.xxs },
  intention: { minHeight: 88 },
});
