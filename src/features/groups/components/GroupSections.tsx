import type { Group } from "@hapjang/contracts/api/groups";
import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import { partition } from "es-toolkit/array";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { badgesAtom } from "../../../atoms/badgeAtoms";
import { todayAtom } from "../../../atoms/deviceAtoms";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SectionHeading } from "../../../components/SectionHeading";
import { getLocalDate } from "../../../core/time/offsetDateTimes";
import { useLayoutWidth } from "../../../hooks/useLayoutWidth";
import { spacing } from "../../../theme/spacing";
import type { GroupListSnapshot } from "../services/startGroupListCache";
import { GatheringCard } from "./GatheringCard";
import { GroupSummary } from "./GroupSummary";
import { JoinableGroupCard } from "./JoinableGroupCard";
import { JoinedGroupCard } from "./JoinedGroupCard";

const MIN_WIDTH_FOR_INLINE_BUTTON = 320;

interface GroupSectionsProps {
  groupList: GroupListSnapshot;
  canJoin: boolean;
  onJoin(group: Group): void;
}

function Section({ title, children }: { title: string; children: ReactElement[] }) {
  return (
    children.length > 0 && (
      <>
        <SectionHeading>{title}</SectionHeading>
        {children}
      </>
    )
  );
}

export function GroupSections({ groupList, canJoin, onJoin }: GroupSectionsProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutWidth();
  const badges = useAtomValue(badgesAtom);
  const isFromToday = getLocalDate(groupList.fetchedAt) === useAtomValue(todayAtom);

  function isBadgeEarned(badgeKey: BadgeKey) {
    return badges.some(({ key, earnedAt }) => key === badgeKey && earnedAt !== null);
  }

  const [joinableGroups, lockedGroups] = partition(
    groupList.joinable,
    ({ badgeKey }) => badgeKey === null || isBadgeEarned(badgeKey),
  );

  return (
    <View onLayout={onLayout} style={styles.sections}>
      <Section title={t("groups.list.joined")}>
        {groupList.joined.map((group) => (
          <JoinedGroupCard key={group.id} group={group} hasTodayProgress={isFromToday} />
        ))}
      </Section>
      <Section title={t("groups.list.joinable")}>
        {joinableGroups.map((group) => (
          <JoinableGroupCard
            key={group.id}
            group={group}
            canJoin={canJoin}
            isNarrow={width > 0 && width < MIN_WIDTH_FOR_INLINE_BUTTON}
            onJoin={() => onJoin(group)}
          />
        ))}
      </Section>
      <Section title={t("groups.list.locked")}>
        {lockedGroups.map((group) => (
          <OutlinedCard key={group.id}>
            <GroupSummary group={group} isLocked />
          </OutlinedCard>
        ))}
      </Section>
      <Section title={t("groups.list.gathering")}>
        {groupList.gathering.map(({ badgeKey, holderCount }) => (
          <GatheringCard
            key={badgeKey}
            badgeKey={badgeKey}
            holderCount={holderCount}
            isBadgeEarned={isBadgeEarned(badgeKey)}
          />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
});
