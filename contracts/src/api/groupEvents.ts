import { z } from "zod";

import { idSchema } from "../primitives";
import { groupSchema, joinedGroupSchema } from "./groups";
import { memberIdentitySchema } from "./members";
import { noteSchema } from "./notes";

/** An event that one member causes. It never reaches those who have blocked that member. */
const memberEventSchema = z.object({
  /** Enough to name the group in an alert and to open it. */
  group: groupSchema.pick({ id: true, kind: true, badgeKey: true, sequenceNumber: true }),
  /** False for the member who caused the event, and for those who have muted the group. */
  shouldAlert: z.boolean(),
});

export const GROUP_EVENT_SCHEMAS = {
  "note:new": memberEventSchema.extend({ note: noteSchema }),
  /** At most once a day for each member, and only for that member's today. */
  "member:met": memberEventSchema.extend({ member: memberIdentitySchema }),
  /** After progress, a change of members or a moderator's action. */
  "group:progress": joinedGroupSchema
    .pick({ total: true, metCount: true, memberCount: true, dailyTarget: true, togetherDays: true })
    .extend({ groupId: idSchema }),
};

type GroupEventName = keyof typeof GROUP_EVENT_SCHEMAS;
export type GroupEvent<Name extends GroupEventName> = z.infer<(typeof GROUP_EVENT_SCHEMAS)[Name]>;

/** Socket.IO's event map. The client emits nothing. */
export interface ServerToClientEvents {
  "note:new": (event: GroupEvent<"note:new">) => void;
  "member:met": (event: GroupEvent<"member:met">) => void;
  "group:progress": (event: GroupEvent<"group:progress">) => void;
  /** Once for each connection, when it is in its rooms. A refetch after it misses nothing. */
  subscribed: () => void;
}
