import type { Database } from "../database/pool";
import type { MembershipKey } from "../groups/membershipQueries";

interface AlertException {
  uid: string;
  hasBlockedSender: boolean;
}

/** Returns `sender`, and the members who have muted the group or blocked `sender`. */
export async function listAlertExceptions(
  database: Database,
  sender: MembershipKey,
): Promise<AlertException[]> {
  const { rows } = await database.query<AlertException>(
    `SELECT memberships.uid, blocks.uid IS NOT NULL AS "hasBlockedSender"
     FROM memberships
     LEFT JOIN blocks ON blocks.uid = memberships.uid AND blocked_uid = $2
     WHERE group_id = $1 AND (memberships.uid = $2 OR is_muted OR blocks.uid IS NOT NULL)`,
    [sender.groupId, sender.uid],
  );
  return rows;
}
