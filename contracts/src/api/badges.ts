import { z } from "zod";

import { BADGE_KEYS, badgeKeySchema } from "../badgeKeys";
import { offsetDateTimeSchema } from "../primitives";
import { defineEndpoint } from "./endpoint";

/** A badge whose group its holder has joined. Edits no longer revoke it. */
const sharedBadgeSchema = z.object({ key: badgeKeySchema, earnedAt: offsetDateTimeSchema });
export type SharedBadge = z.infer<typeof sharedBadgeSchema>;

export const listSharedBadgesEndpoint = defineEndpoint({
  method: "GET",
  path: "/badges",
  auth: "required",
  response: z.object({ sharedBadges: z.array(sharedBadgeSchema) }),
});

/** Replaces the user's badges with `badgeKeys`. Shared badges stay. */
export const putBadgesEndpoint = defineEndpoint({
  method: "PUT",
  path: "/badges",
  auth: "required",
  body: z.strictObject({ badgeKeys: z.array(badgeKeySchema).max(BADGE_KEYS.length) }),
});
