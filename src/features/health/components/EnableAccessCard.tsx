import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { OpenHealthButton } from "./OpenHealthButton";

/** After a refusal the system does not ask again, so the user must change it in the settings. */
export function EnableAccessCard() {
  const { t } = useTranslation();
  const { healthStore } = useAtomValue(deviceServicesAtom);

  return (
    <OutlinedCard contentStyle={styles.content}>
      <Text role="heading" variant="titleMedium">
        {t("health.enableTitle")}
      </Text>
      <SecondaryText variant="bodyMedium">
        {t(`health.${healthStore.name}.enableSteps`)} {t("health.catchUp")}
      </SecondaryText>
      <OpenHealthButton />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
