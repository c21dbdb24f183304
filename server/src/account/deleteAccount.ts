import { attemptRevocation, queueRevocation } from "../auth/revocations";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { listGroupIds } from "../groups/membershipQueries";
import { deleteAccountRow, lockAccount } from "./queries";

/** Deletes an account with all its data. An outage at Apple delays only the token revocation. */
export async function deleteAccount(context: ServerContext, uid: string): Promise<void> {
  const deleted = await runTransaction(context.pool, async (client) => {
    await lockAccount(client, uid);
    const groupIds = await listGroupIds(client, uid);
    const encryptedToken = await deleteAccountRow(client, uid);
    if (encryptedToken) {
      await queueRevocation(client, encryptedToken);
    }
    return { groupIds, encryptedToken };
  });
  context.accountEvents.emit("accountDeleted", { uid, groupIds: deleted.groupIds });
  if (deleted.encryptedToken) {
    await attemptRevocation(context, deleted.encryptedToken);
  }
}
