import type { Group } from "@hapjang/contracts/api/groups";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { spacing } from "../../../theme/spacing";
import { getGroupName } from "../services/groupNames";
import { GroupSummary } from "./GroupSummary";

interface JoinableGroupCardProps {
  group: Group;
  canJoin: boolean;
  /** Moves the button below the text. */
  isNarrow: boolean;
  onJoin(): void;
}

export function JoinableGroupCard({ group, canJoin, isNarrow, onJoin }: JoinableGroupCardProps) {
  const { t } = useTranslation();
  const joinButton = (
    <AppButton
      compact
      mode="contained-tonal"
      accessibilityLabel={t("groups.join.actionLabel", { name: getGroupName(t, group) })}
      disabled={!canJoin}
      onPress={onJoin}
      style={styles.button}
    >
      {t("groups.join.action")}
    </AppButton>
  );

  return (
    <OutlinedCard contentStyle={styles.content}>
      <GroupSummary group={group} trailing={!isNarrow && joinButton} />
      {isNarrow && joinButton}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  button: { minWidth: 68 },
});
