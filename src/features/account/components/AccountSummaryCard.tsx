import type { Account } from "@hapjang/contracts/api/account";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { BowProgressRing } from "../../../components/BowProgressRing";
import { DawnFooterCard } from "../../../components/DawnFooterCard";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { backupCoverageAtom } from "../atoms";

const RING_SIZE = 92;

/** Says who is signed in. The beads fill with the share of records that is backed up. */
export function AccountSummaryCard({ account }: { account: Account | null }) {
  const { t } = useTranslation();
  const { recordCount, localRecordCount, localBadgeCount } = useAtomValue(backupCoverageAtom);
  const backedUpShare = (recordCount - localRecordCount) / Math.max(recordCount, 1);

  function describeCoverage(): string {
    if (recordCount === 0) {
      return t("account.summary.noRecords");
    }
    if (localRecordCount === 0) {
      return t("account.summary.allBackedUp", { count: recordCount });
    }
    return t("account.summary.localOnly", {
      records: t("account.summary.recordCount", { count: localRecordCount }),
      badges: t("account.summary.badgeCount", { count: localBadgeCount }),
    });
  }

  return (
    <DawnFooterCard
      footer={
        <Text accessibilityLiveRegion="polite" variant="titleSmall" style={styles.coverage}>
          {describeCoverage()}
        </Text>
      }
    >
      <View style={styles.row}>
        <BowProgressRing size={RING_SIZE} progress={backedUpShare}>
          <AppIcon
            name={backedUpShare === 1 ? "cloud-check-outline" : "cellphone"}
            color={dawnColors.text}
            size={34}
          />
        </BowProgressRing>
        <View style={styles.titles}>
          <Text variant="titleLarge" style={styles.text}>
            {account
              ? (account.nickname ?? t("account.summary.signedIn"))
              : t("account.summary.signedOut")}
          </Text>
          {account && (
            <Text variant="bodyMedium" style={styles.text}>
              {t(`account.summary.provider.${account.provider}`)}
            </Text>
          )}
        </View>
      </View>
    </DawnFooterCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  text: { color: dawnColors.text },
  coverage: { color: dawnColors.gold, textAlign: "center" },
});
