import type { BowSession } from "@hapjang/contracts/sessions";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { Skeleton } from "../../../components/Skeleton";
import { SplitRow } from "../../../components/SplitRow";
import { BASELINE_MINUTE, computeHeartRateDrift } from "../../../core/records/heartRateDrift";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { useSessionMetrics } from "../hooks/useSessionMetrics";
import { DriftNote } from "./DriftNote";
import { CHART_HEIGHT, HeartRateChart } from "./HeartRateChart";
import { IconMessage } from "./IconMessage";

function HeartRateContent({ session }: { session: BowSession }) {
  const { t } = useTranslation();
  const { state, loadMetrics } = useSessionMetrics(session.id);

  if (state.status === "loading") {
    return <Skeleton cardHeights={[CHART_HEIGHT]} />;
  }
  if (state.status === "failed") {
    return (
      <>
        <IconMessage
          icon="alert-circle-outline"
          tone="error"
          message={t("history.heartRate.failed")}
        />
        <AppButton mode="contained-tonal" onPress={loadMetrics}>
          {t("common.retry")}
        </AppButton>
      </>
    );
  }
  if (!state.metrics?.hrSamples.length) {
    return <IconMessage icon="heart-off-outline" message={t("history.heartRate.none")} />;
  }

  const drift = computeHeartRateDrift(session.durationSec, state.metrics);
  return (
    <>
      <HeartRateChart
        samples={state.metrics.hrSamples}
        durationSec={session.durationSec}
        highlightedMinutes={drift.status === "computed" ? [BASELINE_MINUTE, drift.laterMinute] : []}
      />
      <DriftNote drift={drift} />
    </>
  );
}

export function HeartRateCard({ session }: { session: BowSession }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <OutlinedCard contentStyle={styles.card}>
      <SplitRow style={styles.header}>
        <Text role="heading" variant="titleMedium">
          {t("history.heartRate.title")}
        </Text>
        <View style={styles.privacyNote}>
          <AppIcon name="lock-outline" color={colors.onSurfaceVariant} size={14} />
          <SecondaryText>{t("history.heartRate.private")}</SecondaryText>
        </View>
      </SplitRow>
      <HeartRateContent session={session} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { alignItems: "center" },
  privacyNote: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
});
