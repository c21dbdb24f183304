import type { GroupDetail } from "@hapjang/contracts/api/groups";

import type { Database } from "../database/pool";
import { getGroup } from "./groupQueries";
import { createNotMemberError, type MembershipKey } from "./membershipQueries";
import { GROUP_COLUMNS, MEMBERS_TODAY, MY_SHARE_COLUMN, TOTAL_COLUMNS } from "./sqlFragments";

const GROUP_DETAIL_SQL = `
  WITH members AS (
    SELECT members.*, uid = ANY (ARRAY(SELECT blocked_uid FROM blocks WHERE uid = $2)) AS is_blocked
    FROM groups, LATERAL (${MEMBERS_TODAY}) AS members
    WHERE groups.id = $3
  ), member_list AS (
    SELECT uid, nickname, is_met AS "metToday", is_blocked AS "isBlocked",
           -- A streak stands until the member's today ends.
           CASE WHEN streak_ends_on >= today - 1 THEN streak_day_count ELSE 0 END AS streak
    FROM members
    ORDER BY join_order
  ), recent_notes AS (
    SELECT * FROM notes WHERE group_id = $3 AND date >= (SELECT min(today) - 1 FROM members)
  ), note_list AS (
    SELECT id, uid, nickname, date, text
    FROM recent_notes JOIN members USING (uid)
    -- A note stays until the day of its posting has ended for both its author and the reader.
    WHERE (
        date >= today
        OR created_at >= (SELECT date_trunc('day', $1, time_zone) FROM accounts WHERE uid = $2)
      ) AND NOT is_hidden AND NOT is_blocked
    ORDER BY created_at, join_order
  )
  SELECT ${GROUP_COLUMNS}, totals.*, reader.is_muted AS "isMuted", reader.today AS date,
         EXISTS (SELECT FROM recent_notes WHERE uid = $2 AND date = reader.today) AS "hasPostedNote",
         (SELECT json_agg(member_list) FROM member_list) AS members,
         (SELECT coalesce(json_agg(note_list), '[]') FROM note_list) AS notes
  FROM groups, members AS reader, (SELECT ${TOTAL_COLUMNS}, ${MY_SHARE_COLUMN} FROM members) AS totals
  WHERE groups.id = $3 AND reader.uid = $2`;

/** Returns the group as its member `uid` sees it. Throws `not_found` or `not_member`. */
export async function getGroupDetail(
  database: Database,
  { groupId, uid }: MembershipKey,
  now: Date,
): Promise<GroupDetail> {
  const { rows } = await database.query<GroupDetail>({
    name: "get-group-detail",
    text: GROUP_DETAIL_SQL,
    values: [now, uid, groupId],
  });
  const [groupDetail] = rows;
  if (!groupDetail) {
    const group = await getGroup(database, groupId);
    throw createNotMemberError(group.id);
  }
  return groupDetail;
}
