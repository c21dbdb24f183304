import { type CueRule, cueRuleSchema } from "@hapjang/contracts/cueRules";
import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue, useSetAtom } from "jotai";
import { Controller, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { z } from "zod";

import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { cueRulesAtom } from "../../../atoms/watchSettingsAtoms";
import { AppButton } from "../../../components/AppButton";
import { AppDialog } from "../../../components/AppDialog";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { TextField } from "../../../components/TextField";
import { parseWholeNumber } from "../../../core/parseWholeNumber";
import { useAppTheme } from "../../../theme/themes";
import { useCueRuleActions } from "../hooks/useCueRuleActions";

function createFormSchema(otherRules: CueRule[]) {
  return z
    .object({
      bowInterval: z.string().transform(parseWholeNumber).pipe(cueRuleSchema.shape.bowInterval),
      kind: cueRuleSchema.shape.kind,
    })
    .refine(
      ({ bowInterval, kind }) =>
        !otherRules.some((rule) => rule.bowInterval === bowInterval && rule.kind === kind),
      { path: ["bowInterval"] },
    );
}

interface CueRuleDialogProps {
  rule: CueRule;
  isNew: boolean;
  onClose(): void;
}

export function CueRuleDialog({ rule, isNew, onClose }: CueRuleDialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { saveRule, deleteRule } = useCueRuleActions();
  const setSnackbar = useSetAtom(snackbarAtom);
  const otherRules = useAtomValue(cueRulesAtom).filter(({ id }) => id !== rule.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createFormSchema(otherRules)),
    defaultValues: { bowInterval: String(rule.bowInterval), kind: rule.kind },
  });
  const { field: kindField } = useController({
    control,
    name: "kind",
    rules: { deps: "bowInterval" },
  });
  const { errors, isDirty } = formState;
  const intervalErrorKey = errors.bowInterval?.type === "custom" ? "duplicate" : "outOfRange";

  async function closeAfterWrite(write: Promise<boolean>) {
    if (await write) {
      onClose();
    } else {
      // The snackbar would be dimmed behind the dialog, so the dialog shows the failure.
      setSnackbar(null);
      setError("root", { type: "saveFailed" });
    }
  }

  const submitForm = handleSubmit((changes) => closeAfterWrite(saveRule({ ...rule, ...changes })));

  return (
    <AppDialog
      title={t(isNew ? "settings.cues.newTitle" : "settings.cues.editTitle")}
      onDismiss={isDirty ? Keyboard.dismiss : onClose}
      actions={
        <>
          {!isNew && (
            <AppButton
              textColor={colors.error}
              onPress={() => closeAfterWrite(deleteRule(rule))}
              style={styles.deleteButton}
            >
              {t("common.delete")}
            </AppButton>
          )}
          <AppButton onPress={onClose}>{t("common.cancel")}</AppButton>
          <AppButton mode="contained" onPress={submitForm}>
            {t("common.save")}
          </AppButton>
        </>
      }
    >
      <SegmentedControl<CueRule["kind"]>
        accessibilityLabel={t("settings.cues.kindLabel")}
        options={cueRuleSchema.shape.kind.options}
        value={kindField.value}
        getLabel={(kind) => t(`settings.cues.kinds.${kind}`)}
        onChange={kindField.onChange}
      />
      <Controller
        control={control}
        name="bowInterval"
        render={({ field }) => (
          <TextField
            label={t("settings.cues.intervalLabel")}
            hint={t("settings.cues.intervalHint", { max: MAX_BOW_COUNT })}
            errorMessage={
              errors.bowInterval && t(`settings.cues.${intervalErrorKey}`, { max: MAX_BOW_COUNT })
            }
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
          />
        )}
      />
      {errors.root && (
        <NoticeBanner icon="alert-circle-outline" tone="error" message={t("common.saveFailed")} />
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginRight: "auto" },
});
