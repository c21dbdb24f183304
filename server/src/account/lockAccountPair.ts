import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";
import { lockAccount } from "./queries";

/**
 * Checks that `targetUid` is another existing account. Until the transaction ends, it locks the
 * account `uid` and blocks the deletion of the target.
 */
export async function lockAccountPair(
  client: Database,
  uid: string,
  targetUid: string,
): Promise<void> {
  if (targetUid === uid) {
    throw new HttpError("invalid_request", "The target must not be the user's own uid");
  }
  await lockAccount(client, uid);
  const { rowCount } = await client.query("SELECT FROM accounts WHERE uid = $1 FOR KEY SHARE", [
    targetUid,
  ]);
  if (rowCount === 0) {
    throw new HttpError("not_found", `No account has the uid ${targetUid}`);
  }
}
