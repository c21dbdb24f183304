import { accountSchema } from "@hapjang/contracts/api/account";
import { z } from "zod";

const accountStateSchema = z.object({
  /** The server's last answer. `null` while signed out. */
  account: accountSchema.nullable(),
  /** Set when the server ended the session, until the next sign-in. */
  expiryNotice: z.enum(["pending", "shown"]).nullable(),
});
export type AccountState = z.infer<typeof accountStateSchema>;

export const accountStateDefinition = {
  key: "account",
  schema: accountStateSchema,
  defaultValue: { account: null, expiryNotice: null },
};
