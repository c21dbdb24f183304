import type { Group } from "@hapjang/contracts/api/groups";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { getGroupName } from "../services/groupNames";
import { GroupMedal } from "./GroupMedal";

interface GroupSummaryProps {
  group: Group;
  /** The user lacks the group's badge, so the second line says how to earn it. */
  isLocked?: boolean;
  trailing?: ReactNode;
}

export function GroupSummary({ group, isLocked = false, trailing }: GroupSummaryProps) {
  const { t } = useTranslation();
  const { badgeKey, kind, memberCount, togetherDays } = group;
  return (
    <View style={styles.row}>
      <GroupMedal series={group} isLocked={isLocked} />
      <View style={styles.text}>
        <Text variant="titleMedium">{getGroupName(t, group)}</Text>
        <SecondaryText>
          {t(isLocked && badgeKey ? `badges.rules.${badgeKey}` : `groups.kinds.${kind}`)}
        </SecondaryText>
        <SecondaryText>
          {t("groups.memberCount", { count: memberCount })}
          {memberCount > 0 && `\u00a0· ${t("groups.togetherDays", { count: togetherDays })}`}
        </SecondaryText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
