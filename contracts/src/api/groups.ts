import { z } from "zod";

import { badgeKeySchema } from "../badgeKeys";
import { nicknameSchema } from "../nickname";
import { idSchema, localDateSchema, offsetDateTimeSchema } from "../primitives";
import { defineEndpoint } from "./endpoint";
import { timeZoneSchema } from "./fields";
import { memberIdentitySchema } from "./members";
import { noteSchema } from "./notes";

export const MAX_GROUP_MEMBER_COUNT = 30;
/** A badge's first group opens at this many holders. */
export const REQUIRED_HOLDER_COUNT = 5;
/** A member is removed after this many whole days without practice. */
export const MAX_INACTIVE_DAY_COUNT = 21;

/** What anyone may see of a group. */
export const groupSchema = z.object({
  id: idSchema,
  kind: z.enum(["badge", "daily-any", "silent"]),
  badgeKey: badgeKeySchema.nullable(),
  /** Counts from 1 within a series: the groups of one badge, or of one of the other kinds. */
  sequenceNumber: z.int(),
  /** What meets the day: the member's own bow target, any practice, or 15 minutes of meditation. */
  standard: z.enum(["own-target", "any-practice", "meditation-goal"]),
  /** Of `amountPerMember`, `dailyTarget`, `total` and `myShare`. */
  unit: z.enum(["bows", "minutes"]),
  amountPerMember: z.int(),
  dailyTarget: z.int(),
  openedAt: z.iso.datetime({ offset: true }),
  memberCount: z.int(),
  togetherDays: z.int(),
});
export type Group = z.infer<typeof groupSchema>;

/** A group as its members see it. The figures are of each member's own today. */
export const joinedGroupSchema = groupSchema.extend({
  total: z.int(),
  metCount: z.int(),
  myShare: z.int(),
  isMuted: z.boolean(),
});

const groupDetailSchema = joinedGroupSchema.extend({
  /** The user's today. `hasPostedNote` holds until that date ends. */
  date: localDateSchema,
  hasPostedNote: z.boolean(),
  /** In the order of joining. */
  members: z.array(
    memberIdentitySchema.extend({ streak: z.int(), metToday: z.boolean(), isBlocked: z.boolean() }),
  ),
  /** Oldest first. */
  notes: z.array(noteSchema),
});
export type GroupDetail = z.infer<typeof groupDetailSchema>;

const groupListSchema = z.object({
  joined: z.array(joinedGroupSchema),
  /** One group with room for each open series that the user is not in. */
  joinable: z.array(groupSchema),
  /** Badges with a holder but no group yet, most holders first. */
  gathering: z.array(z.object({ badgeKey: badgeKeySchema, holderCount: z.int() })),
  /** The user's badges that the server knows. A badge group needs its badge here. */
  heldBadgeKeys: z.array(badgeKeySchema),
  /** False until the user's first join, which accepts the community rules. */
  hasAcceptedRules: z.boolean(),
});
export type GroupList = z.infer<typeof groupListSchema>;

const groupParamsSchema = z.object({ id: idSchema });

export const listGroupsEndpoint = defineEndpoint({
  method: "GET",
  path: "/groups",
  auth: "optional",
  response: groupListSchema,
});

export const getGroupEndpoint = defineEndpoint({
  method: "GET",
  path: "/groups/:id",
  auth: "required",
  params: groupParamsSchema,
  response: groupDetailSchema,
});

export const joinGroupEndpoint = defineEndpoint({
  method: "POST",
  path: "/groups/:id/join",
  auth: "required",
  params: groupParamsSchema,
  body: z.strictObject({
    nickname: nicknameSchema,
    timeZone: timeZoneSchema.optional(),
    /** Required by a badge group: joining shares the badge, and the server keeps this date. */
    badgeEarnedAt: offsetDateTimeSchema.optional(),
  }),
  response: groupDetailSchema,
});

export const updateMembershipEndpoint = defineEndpoint({
  method: "PATCH",
  path: "/groups/:id/membership",
  auth: "required",
  params: groupParamsSchema,
  body: z.strictObject({ isMuted: z.boolean() }),
});

export const leaveGroupEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/groups/:id/membership",
  auth: "required",
  params: groupParamsSchema,
});
