import type { Group, GroupDetail, GroupList } from "@hapjang/contracts/api/groups";
import type { MemberIdentity } from "@hapjang/contracts/api/members";
import type { Note } from "@hapjang/contracts/api/notes";

type Member = GroupDetail["members"][number];

const TODAY = "2027-03-10";

export function buildMember(nickname: string | null, fields: Partial<Member> = {}): Member {
  return {
    uid: crypto.randomUUID(),
    nickname,
    streak: 14,
    metToday: true,
    isBlocked: false,
    ...fields,
  };
}

export function buildNote({ uid, nickname }: MemberIdentity, text: string): Note {
  return { id: crypto.randomUUID(), uid, nickname, date: TODAY, text };
}

export function buildGroup(fields: Partial<Group> = {}): Group {
  return {
    id: crypto.randomUUID(),
    kind: "daily-any",
    badgeKey: null,
    sequenceNumber: 1,
    standard: "any-practice",
    unit: "bows",
    amountPerMember: 21,
    dailyTarget: 441,
    openedAt: "2027-01-01T00:00:00Z",
    memberCount: 21,
    togetherDays: 3,
    ...fields,
  };
}

/** Builds the `first-108` group of `members`. */
export function buildGroupDetail(
  members: Member[],
  fields: Partial<GroupDetail> = {},
): GroupDetail {
  return {
    ...buildGroup({ kind: "badge", badgeKey: "first-108", standard: "own-target" }),
    amountPerMember: 108,
    dailyTarget: 108 * members.length,
    memberCount: members.length,
    metCount: members.filter(({ metToday }) => metToday).length,
    togetherDays: 14,
    total: 192,
    myShare: 84,
    isMuted: false,
    date: TODAY,
    hasPostedNote: false,
    members,
    notes: [],
    ...fields,
  };
}

export function buildGroupList(fields: Partial<GroupList> = {}): GroupList {
  return {
    joined: [],
    joinable: [
      buildGroup(),
      buildGroup({ kind: "silent", standard: "own-target", memberCount: 9, togetherDays: 27 }),
    ],
    gathering: [{ badgeKey: "total-3000", holderCount: 3 }],
    heldBadgeKeys: [],
    hasAcceptedRules: true,
    ...fields,
  };
}
