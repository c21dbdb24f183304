import { z } from "zod";

import { idSchema } from "../primitives";

export const memberIdentitySchema = z.object({
  uid: idSchema,
  /** `null` after a moderator has reset it, until the member chooses another. */
  nickname: z.string().nullable(),
});
export type MemberIdentity = z.infer<typeof memberIdentitySchema>;
