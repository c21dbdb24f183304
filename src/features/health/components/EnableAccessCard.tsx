import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { AppButton } from "../../../components/AppButton";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";

/** After a refusal the system does not ask again, so the user must change it in the settings. */
export function EnableAccessCard() {
  const { t } = useTranslation();
  const { healthStore, reportError } = useAtomValue(deviceServicesAtom);

  function openSettings() {
    healthStore
      .openSettings()
      .catch((error: unknown) => reportError("Opening the health settings failed", error));
  }

  return (
    <OutlinedCard contentStyle={styles.content}>
      <Text role="heading" variant="titleMedium">
        {t("health.enableTitle")}
      </Text>
      <SecondaryText variant="bodyMedium">
        {t(`health.${healthStore.name}.enableSteps`)} {t("health.catchUp")}
      </SecondaryText>
      <AppButton mode="contained-tonal" icon="open-in-new" onPress={openSettings}>
        {t(`health.${healthStore.name}.open`)}
      </AppButton>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
