import { attemptRevocation, queueRevocation } from "../auth/revocations";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { listGroupIds } from "../groups/membershipQueries";
import { deleteAccountRow } from "./queries";

/** Deletes an account with all its data. An outage at Apple delays only the token revocation. */
export async function deleteAccount(context: ServerContext, uid: string): Promise<void> {
  const groupIds = await listGroupIds(context.pool, uid);
  const queuedToken = await runTransaction(context.pool, async (client) => {
    const encryptedToken = await deleteAccountRow(client, uid);
    if (encryptedToken) {
      await queueRevocation(client, encryptedToken);
    }
    return encryptedToken;
  });
  context.accountEvents.emit("accountDeleted", { uid, groupIds });
  if (queuedToken) {
    await attemptRevocation(context, queuedToken);
  }
}
