import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { AppButton } from "../../../components/AppButton";
import { DiscardChangesGuard } from "../../../components/DiscardChangesGuard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Screen } from "../../../components/Screen";
import { SecondaryText } from "../../../components/SecondaryText";
import type { ScreenProps } from "../../../models/routes";
import { spacing } from "../../../theme/spacing";
import { NumberField } from "../components/NumberField";
import { StartTimeFields } from "../components/StartTimeFields";
import { useMissedSessionForm } from "../hooks/useMissedSessionForm";
import { ESTIMATED_SEC_PER_BOW, MISSED_SESSION_RANGES } from "../services/missedSession";

export function AddSessionScreen({ route, navigation }: ScreenProps<"AddSession">) {
  const { t } = useTranslation();
  const isPaired = useAtomValue(watchStatusAtom)?.isPaired;
  const { control, formState, isSaved, submitForm } = useMissedSessionForm(route.params.date);
  const timeErrorMessage = formState.errors.time?.message;

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen title={t("history.add.title")}>
      <SecondaryText variant="bodyMedium">{t("history.add.introduction")}</SecondaryText>
      <StartTimeFields control={control} />
      <View style={styles.row}>
        <View style={styles.column}>
          <NumberField
            control={control}
            name="count"
            range={MISSED_SESSION_RANGES.count}
            label={t("history.bow.countLabel")}
          />
        </View>
        <View style={styles.column}>
          <NumberField
            control={control}
            name="target"
            range={MISSED_SESSION_RANGES.target}
            label={t("history.add.target")}
          />
        </View>
      </View>
      <NumberField
        control={control}
        name="durationMin"
        range={MISSED_SESSION_RANGES.durationMin}
        label={t("history.add.duration")}
        hint={t("history.add.durationHint", { seconds: ESTIMATED_SEC_PER_BOW })}
      />
      {timeErrorMessage !== undefined && (
        <NoticeBanner icon="clock-alert-outline" tone="error" message={timeErrorMessage} />
      )}
      {!isPaired && <NoticeBanner icon="watch" message={t("history.add.notPaired")} />}
      <AppButton
        mode="contained"
        disabled={!isPaired || formState.isSubmitting}
        onPress={submitForm}
        style={styles.submitButton}
      >
        {t("history.add.submit")}
      </AppButton>
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.xxs },
  column: { flex: 1 },
  submitButton: { marginTop: spacing.xs },
});
