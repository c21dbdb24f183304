import { z } from "zod";

import { idSchema } from "../primitives";
import { defineEndpoint } from "./endpoint";
import { memberIdentitySchema } from "./members";

/** For each account. */
export const MAX_BLOCK_COUNT = 1000;

export const listBlocksEndpoint = defineEndpoint({
  method: "GET",
  path: "/blocks",
  auth: "required",
  response: z.object({ blockedMembers: z.array(memberIdentitySchema) }),
});

export const createBlockEndpoint = defineEndpoint({
  method: "POST",
  path: "/blocks",
  auth: "required",
  body: z.strictObject({ blockedUid: idSchema }),
});

export const deleteBlockEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/blocks/:uid",
  auth: "required",
  params: z.object({ uid: idSchema }),
});
