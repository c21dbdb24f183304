import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { DawnCard } from "../../../components/DawnCard";
import { ListCard } from "../../../components/ListCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { SecondaryText } from "../../../components/SecondaryText";
import { HEALTH_ENTRY_TYPES } from "../../../core/platform/HealthStore";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import {
  healthPermissionAtom,
  healthPermissionStateAtom,
  healthSyncAtom,
  healthSyncStatusAtom,
} from "../atoms";
import { EnableAccessCard } from "./EnableAccessCard";
import { HealthTypeRow } from "./HealthTypeRow";
import { OpenHealthButton } from "./OpenHealthButton";

export function HealthAccessDetails() {
  const { t } = useTranslation();
  const { requestAccess } = useAtomValue(healthPermissionAtom);
  const { writableTypes, hasRequested } = useAtomValue(healthPermissionStateAtom);
  const healthSync = useAtomValue(healthSyncAtom);
  const syncStatus = useAtomValue(healthSyncStatusAtom);
  const hasFullAccess = writableTypes.length === HEALTH_ENTRY_TYPES.length;

  return (
    <>
      {syncStatus === "failed" && (
        <NoticeBanner
          icon="sync-alert"
          message={t("health.writeFailed")}
          action={{ label: t("common.retry"), onPress: healthSync.run }}
        />
      )}
      <DawnCard ridgeHeight={40} groundHeight={4} style={styles.hero}>
        <AppIcon name="heart-pulse" color={dawnColors.gold} size={36} />
        <Text variant="titleMedium" style={styles.headline}>
          {t("health.headline")}
        </Text>
      </DawnCard>
      <ListCard>
        {HEALTH_ENTRY_TYPES.map((type) => (
          <HealthTypeRow key={type} type={type} isWritable={writableTypes.includes(type)} />
        ))}
      </ListCard>
      {hasFullAccess && <OpenHealthButton />}
      {!hasFullAccess && hasRequested && <EnableAccessCard />}
      {!hasFullAccess && !hasRequested && (
        <AppButton mode="contained" onPress={requestAccess}>
          {t("health.allow")}
        </AppButton>
      )}
      <SecondaryText style={styles.footnote}>{t("health.footnote")}</SecondaryText>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: 2 * spacing.xl,
  },
  headline: { maxWidth: 260, color: dawnColors.text, textAlign: "center" },
  footnote: { marginHorizontal: spacing.xxs },
});
