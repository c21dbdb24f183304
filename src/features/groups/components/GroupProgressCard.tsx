import type { GroupDetail } from "@hapjang/contracts/api/groups";
import { useAtomValue } from "jotai";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet, Text as NativeText, View } from "react-native";
import { Text } from "react-native-paper";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { AppIcon } from "../../../components/AppIcon";
import { DawnCard } from "../../../components/DawnCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { SplitRow } from "../../../components/SplitRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { dawnColors } from "../../../theme/colors";
import { semiBold } from "../../../theme/fonts";
import { spacing } from "../../../theme/spacing";

const RIDGE_HEIGHT = 60;
const GROUND_HEIGHT = 32;
const TEXT_COMPONENTS = { figure: <NativeText style={semiBold} /> };

export function GroupProgressCard({ group }: { group: GroupDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const today = useAtomValue(todayAtom);
  const { dailyTarget, date, myShare, togetherDays, total, unit } = group;
  // While the phone is offline, the cached totals can be from before midnight.
  const title =
    date < today
      ? t("groups.detail.togetherOnDate", { date: formatDate(date, "monthDay") })
      : t("groups.detail.togetherToday");

  return (
    <DawnCard ridgeHeight={RIDGE_HEIGHT} groundHeight={GROUND_HEIGHT} style={styles.card}>
      <SplitRow style={styles.header}>
        <Text variant="bodyMedium" style={styles.text}>
          {title}
        </Text>
        {total >= dailyTarget && (
          <View style={styles.status}>
            <AppIcon name="check-circle" color={dawnColors.gold} size={16} />
            <Text variant="labelLarge" style={styles.statusText}>
              {t("groups.detail.targetFilled")}
            </Text>
          </View>
        )}
      </SplitRow>
      <View accessible style={styles.total}>
        <Text variant="displayMedium" maxFontSizeMultiplier={1.3} style={styles.text}>
          {formatNumber(total)}
        </Text>
        <Text variant="bodyMedium" style={styles.text}>
          {t(`groups.detail.target.${unit}`, { dailyTarget })}
        </Text>
      </View>
      <View style={styles.bars}>
        <ProgressBar
          progress={total / dailyTarget}
          accessibilityLabel={title}
          color={dawnColors.gold}
          trackColor={dawnColors.track}
        />
        <View style={StyleSheet.absoluteFill}>
          <ProgressBar
            progress={myShare / Math.max(total, dailyTarget)}
            accessibilityLabel={t("groups.detail.myShareLabel")}
            color={dawnColors.text}
            trackColor="transparent"
          />
        </View>
      </View>
      <SplitRow>
        <Text variant="bodyMedium" style={styles.text}>
          <Trans
            i18nKey={`groups.detail.myShare.${unit}`}
            values={{ myShare }}
            components={TEXT_COMPONENTS}
          />
        </Text>
        <Text variant="bodyMedium" style={styles.text}>
          <Trans
            i18nKey="groups.detail.togetherDays"
            count={togetherDays}
            components={TEXT_COMPONENTS}
          />
        </Text>
      </SplitRow>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingTop: spacing.md, paddingBottom: spacing.sm },
  text: { color: dawnColors.text },
  header: { alignItems: "center" },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  statusText: { color: dawnColors.gold },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs,
    marginTop: spacing.xxs,
  },
  bars: { marginTop: spacing.xxs, marginBottom: RIDGE_HEIGHT },
});
