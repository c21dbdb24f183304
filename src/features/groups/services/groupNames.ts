import type { Group } from "@hapjang/contracts/api/groups";
import type { MemberIdentity } from "@hapjang/contracts/api/members";
import type { TFunction } from "i18next";

/** The groups of one badge, or of one of the other kinds. A user joins at most one of them. */
export type GroupSeries = Pick<Group, "kind" | "badgeKey">;

export function isSameSeries(first: GroupSeries, second: GroupSeries): boolean {
  return first.kind === second.kind && first.badgeKey === second.badgeKey;
}

export function getSeriesName(t: TFunction, { kind, badgeKey }: GroupSeries): string {
  if (badgeKey) {
    return t(badgeKey === "first-108" ? "groups.names.first-108" : `badges.names.${badgeKey}`);
  }
  return t(kind === "silent" ? "groups.names.silent" : "groups.names.daily-any");
}

export function getGroupName(
  t: TFunction,
  { sequenceNumber, ...series }: GroupSeries & Pick<Group, "sequenceNumber">,
): string {
  const name = getSeriesName(t, series);
  return sequenceNumber > 1 ? t("groups.names.numbered", { name, sequenceNumber }) : name;
}

export function getMemberName(t: TFunction, { nickname }: MemberIdentity): string {
  return nickname ?? t("groups.members.unnamed");
}
