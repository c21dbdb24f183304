import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { BowIllustration } from "./BowIllustration";
import { KneelingDrawing } from "./KneelingDrawing";
import { ProstrationDrawing } from "./ProstrationDrawing";
import { StandingDrawing } from "./StandingDrawing";

const DRAWING_BY_STEP = {
  joinPalms: StandingDrawing,
  prostrate: ProstrationDrawing,
  rise: KneelingDrawing,
};

/** Room for the longest text, so that the illustration has one size on all three steps. */
const MIN_TEXT_HEIGHT = 136;

export function BowStep({ step }: { step: keyof typeof DRAWING_BY_STEP }) {
  const { t } = useTranslation();
  const Drawing = DRAWING_BY_STEP[step];
  return (
    <>
      <BowIllustration accessibilityLabel={t(`onboarding.guide.${step}.illustration`)}>
        <Drawing />
      </BowIllustration>
      <View style={styles.text}>
        <Text role="heading" variant="titleLarge">
          {t(`onboarding.guide.${step}.title`)}
        </Text>
        <SecondaryText variant="bodyLarge">{t(`onboarding.guide.${step}.body`)}</SecondaryText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: MIN_TEXT_HEIGHT, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
