import { z } from "zod";

import { nicknameSchema } from "../nickname";
import { idSchema } from "../primitives";
import { defineEndpoint } from "./endpoint";
import { timeZoneSchema } from "./fields";

export const signInProviderSchema = z.enum(["apple", "google"]);
export type SignInProvider = z.infer<typeof signInProviderSchema>;

export const accountSchema = z.object({
  uid: idSchema,
  provider: signInProviderSchema,
  nickname: z.string().nullable(),
  timeZone: z.string(),
  backupOn: z.boolean(),
  /** Changes when the backup is deleted, which tells every phone that its uploads are gone. */
  backupId: idSchema,
  isSuspended: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

export const getAccountEndpoint = defineEndpoint({
  method: "GET",
  path: "/account",
  auth: "required",
  response: accountSchema,
});

const accountChangesSchema = z.strictObject({
  nickname: nicknameSchema.optional(),
  timeZone: timeZoneSchema.optional(),
  backupOn: z.literal(true, "must be true; DELETE /backup turns backup off").optional(),
});
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const updateAccountEndpoint = defineEndpoint({
  method: "PATCH",
  path: "/account",
  auth: "required",
  body: accountChangesSchema,
  response: accountSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/account",
  auth: "required",
});
