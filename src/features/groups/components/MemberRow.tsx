import type { GroupDetail } from "@hapjang/contracts/api/groups";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppIconButton } from "../../../components/AppIconButton";
import { SecondaryText } from "../../../components/SecondaryText";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import type { Tone } from "../../../theme/tones";
import { getMemberName } from "../services/groupNames";
import { MemberAvatar } from "./MemberAvatar";

export type GroupMember = GroupDetail["members"][number];

interface MemberRowProps {
  member: GroupMember;
  isSelf: boolean;
  onOpenOptions(): void;
}

function getAvatarTone({ isBlocked, metToday }: GroupMember): Tone {
  if (isBlocked) {
    return "neutral";
  }
  return metToday ? "meditation" : "primary";
}

export function MemberRow({ member, isSelf, onOpenOptions }: MemberRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isBlocked, metToday, nickname, streak } = member;
  const name = getMemberName(t, member);
  const title = isSelf ? t("groups.members.self", { name }) : name;
  const streakText = streak > 0 ? t("common.streak", { count: streak }) : t("common.noStreak");
  const description = isBlocked ? t("groups.members.blocked") : streakText;
  const status = t(metToday ? "groups.members.finished" : "groups.members.notFinished");

  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${title}, ${description}, ${status}`}
        style={styles.member}
      >
        <MemberAvatar nickname={nickname} tone={getAvatarTone(member)} />
        <View style={styles.text}>
          <Text variant="titleMedium">{title}</Text>
          <SecondaryText>{description}</SecondaryText>
        </View>
        <AppIcon
          name={metToday ? "check-circle" : "circle-outline"}
          color={metToday ? colors.meditation : colors.outline}
        />
      </View>
      <View style={styles.options}>
        {!isSelf && (
          <AppIconButton
            icon="dots-vertical"
            size={20}
            accessibilityLabel={t("groups.members.options", { name })}
            onPress={onOpenOptions}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  member: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  options: { width: MIN_TOUCH_SIZE },
});
