import type { Database } from "../database/pool";
import type { MembershipKey } from "../groups/membershipQueries";

interface AlertException {
  uid: string;
  hasBlockedSender: boolean;
}

export interface Subscription {
  sessionId: string;
  uid: string;
  groupIds: string[];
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

/** Returns the subscription of each valid session among `sessionIds`, by session id. */
export async function getSubscriptions(
  database: Database,
  sessionIds: string[],
  now: Date,
): Promise<Map<string, Subscription>> {
  const { rows } = await database.query<Subscription>(
    `SELECT id AS "sessionId", uid,
            ARRAY(SELECT group_id FROM memberships WHERE uid = auth_sessions.uid) AS "groupIds"
     FROM auth_sessions
     WHERE id = ANY ($1) AND expires_at > $2`,
    [sessionIds, now],
  );
  return new Map(rows.map((subscription) => [subscription.sessionId, subscription]));
}
