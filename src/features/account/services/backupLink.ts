import { idSchema, offsetDateTimeSchema } from "@hapjang/contracts/primitives";
import { z } from "zod";

/** The server backup to which the sessions' sync flags refer. It outlives a sign-out. */
const backupLinkSchema = z.object({
  uid: idSchema,
  backupId: idSchema,
  /** Stored, so that the restore of a sign-in still happens after a failure or a restart. */
  isRestorePending: z.boolean(),
  lastBackupAt: offsetDateTimeSchema.nullable(),
});
export type BackupLink = z.infer<typeof backupLinkSchema>;

export const backupLinkDefinition = {
  key: "backupLink",
  schema: backupLinkSchema.nullable(),
  defaultValue: null,
};
