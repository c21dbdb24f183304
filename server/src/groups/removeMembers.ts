import { MAX_INACTIVE_DAY_COUNT } from "@hapjang/contracts/api/groups";

import { lockAccount } from "../account/queries";
import type { Database } from "../database/pool";
import { runTransaction } from "../database/transaction";
import { publishRemoval } from "../realtime/publishEvents";
import type { GroupContext } from "./groupContext";
import { deleteMemberships, listGroupIds, type MembershipKey } from "./membershipQueries";
import { ACCOUNT_TODAY } from "./sqlFragments";

const INACTIVE_MEMBERSHIPS = `
  memberships JOIN accounts USING (uid)
  WHERE ${ACCOUNT_TODAY} - last_active_on > ${MAX_INACTIVE_DAY_COUNT}`;

/** Removes `uid` from the groups that `selectGroupIds` returns while the account is locked. */
async function removeMember(
  context: GroupContext,
  uid: string,
  selectGroupIds: (client: Database) => Promise<string[]>,
): Promise<void> {
  const removedGroupIds = await runTransaction(context.pool, async (client) => {
    await lockAccount(client, uid);
    const groupIds = await selectGroupIds(client);
    await deleteMemberships(client, uid, groupIds);
    return groupIds;
  });
  await publishRemoval(context, uid, removedGroupIds);
}

/** Does nothing for a user who is not a member, so a retry is harmless. */
export function leaveGroup(context: GroupContext, { groupId, uid }: MembershipKey): Promise<void> {
  return removeMember(context, uid, async (client) => {
    const groupIds = await listGroupIds(client, uid);
    return groupIds.includes(groupId) ? [groupId] : [];
  });
}

/** Safe to run on several instances at once. */
export async function removeInactiveMembers(context: GroupContext): Promise<void> {
  const now = context.clock.now();
  const { rows: accounts } = await context.pool.query<{ uid: string }>(
    `SELECT DISTINCT uid FROM ${INACTIVE_MEMBERSHIPS}`,
    [now],
  );
  for (const { uid } of accounts) {
    // Selected again under the lock, because progress may have arrived meanwhile.
    await removeMember(context, uid, async (client) => {
      const { rows } = await client.query<{ groupId: string }>(
        `SELECT group_id AS "groupId" FROM ${INACTIVE_MEMBERSHIPS} AND uid = $2`,
        [now, uid],
      );
      return rows.map(({ groupId }) => groupId);
    });
  }
}
