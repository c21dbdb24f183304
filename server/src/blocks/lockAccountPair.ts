import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";

/**
 * Checks that `targetUid` is another existing account, and blocks the deletion of both accounts
 * until the transaction ends.
 */
export async function lockAccountPair(
  client: Database,
  uid: string,
  targetUid: string,
): Promise<void> {
  if (targetUid === uid) {
    throw new HttpError("invalid_request", "The target must not be the user's own uid");
  }
  const { rowCount } = await client.query(
    "SELECT FROM accounts WHERE uid IN ($1, $2) FOR KEY SHARE",
    [uid, targetUid],
  );
  if (rowCount !== 2) {
    throw new HttpError("not_found", `No account has the uid ${targetUid}`);
  }
}
