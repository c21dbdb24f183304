import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { AppButton } from "../../../components/AppButton";
import { Screen } from "../../../components/Screen";
import { useSaveSettings } from "../../../hooks/useSaveSettings";
import type { ScreenProps } from "../../../models/routes";
import { spacing } from "../../../theme/spacing";
import { BowStep } from "../components/BowStep";
import { PairingStep } from "../components/PairingStep";
import { StepIndicator } from "../components/StepIndicator";

const STEPS = ["joinPalms", "prostrate", "rise", "pairing"] as const;
type Step = (typeof STEPS)[number];

export function GuideScreen({ navigation, route }: ScreenProps<"Guide">) {
  const { t } = useTranslation();
  const { hasCompletedOnboarding } = useAtomValue(userSettingsAtom);
  const saveSettings = useSaveSettings();
  const [step, setStep] = useState<Step>(route.params?.initialStep ?? "joinPalms");
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[stepIndex + 1];

  function showStep(newStep: Step) {
    setStep(newStep);
    AccessibilityInfo.announceForAccessibility(t(`onboarding.guide.${newStep}.title`));
  }

  async function closeGuide() {
    if (hasCompletedOnboarding) {
      navigation.goBack();
    } else {
      await saveSettings({ hasCompletedOnboarding: true });
    }
  }

  return (
    <Screen
      title={t("onboarding.guide.title")}
      isScrollable={false}
      actions={
        !hasCompletedOnboarding &&
        nextStep && <AppButton onPress={closeGuide}>{t("onboarding.guide.skip")}</AppButton>
      }
    >
      <ScrollView key={step} tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <Animated.View entering={FadeIn} style={styles.step}>
          {step === "pairing" ? <PairingStep /> : <BowStep step={step} />}
        </Animated.View>
      </ScrollView>
      <View style={styles.footer}>
        <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
        <View style={styles.buttons}>
          {previousStep && (
            <AppButton
              mode="contained-tonal"
              onPress={() => showStep(previousStep)}
              style={styles.button}
            >
              {t("onboarding.guide.previous")}
            </AppButton>
          )}
          <AppButton
            mode="contained"
            onPress={nextStep ? () => showStep(nextStep) : closeGuide}
            style={styles.button}
          >
            {nextStep ? t("onboarding.guide.next") : t("common.done")}
          </AppButton>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  step: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  footer: { gap: spacing.md, padding: spacing.md },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
