import type { GroupList } from "@hapjang/contracts/api/groups";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OutlinedCard } from "../../../components/OutlinedCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { SplitRow } from "../../../components/SplitRow";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { GroupSummary } from "./GroupSummary";

interface JoinedGroupCardProps {
  group: GroupList["joined"][number];
  /** False for a list that was cached on an earlier day. */
  hasTodayProgress: boolean;
}

export function JoinedGroupCard({ group, hasTodayProgress }: JoinedGroupCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { dailyTarget, memberCount, metCount, total, unit } = group;

  return (
    <OutlinedCard
      onPress={() => navigation.navigate("GroupDetail", { groupId: group.id })}
      contentStyle={styles.content}
    >
      <GroupSummary group={group} />
      {hasTodayProgress && (
        <>
          <SplitRow style={styles.figures}>
            <SecondaryText>
              {t("groups.list.finishedToday", { count: metCount, memberCount })}
            </SecondaryText>
            <SecondaryText>
              {t(`groups.list.progress.${unit}`, { total, dailyTarget })}
            </SecondaryText>
          </SplitRow>
          <ProgressBar
            progress={total / dailyTarget}
            accessibilityLabel={t("groups.detail.togetherToday")}
            color={unit === "bows" ? colors.bowingFill : colors.meditation}
          />
        </>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  figures: { marginTop: spacing.xxs },
});
