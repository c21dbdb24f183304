import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { DawnCard } from "../../../components/DawnCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import type { GoalDay } from "../services/goalProgress";
import { GoalBeadRing } from "./GoalBeadRing";

const ILLUSTRATION_DAY_COUNT = 21;
const ILLUSTRATION_DAYS = new Array<Pick<GoalDay, "status">>(ILLUSTRATION_DAY_COUNT).fill({
  status: "met",
});

export function GoalIntroduction() {
  const { t } = useTranslation();
  return (
    <>
      <DawnCard groundHeight={spacing.sm} style={styles.card}>
        <GoalBeadRing dayCount={ILLUSTRATION_DAY_COUNT} days={ILLUSTRATION_DAYS} width={200}>
          <AppIcon name="hands-pray" color={dawnColors.text} size={56} />
        </GoalBeadRing>
      </DawnCard>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {t("goal.introduction.title")}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.message}>
        {t("goal.introduction.message")}
      </SecondaryText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: spacing.md },
  title: { marginTop: spacing.xs, textAlign: "center" },
  message: { marginHorizontal: spacing.xs, marginBottom: spacing.xs, textAlign: "center" },
});
