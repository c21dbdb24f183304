import type { Database } from "../database/pool";
import { JsonText } from "../http/JsonText";
import { getGroup } from "./groupQueries";
import { createNotMemberError, type MembershipKey } from "./membershipQueries";
import { GROUP_COLUMNS, MEMBERS_TODAY, MY_SHARE_COLUMN, TOTAL_COLUMNS } from "./sqlFragments";

/** Time zones are up to 26 hours apart. */
const MAX_DATE_DIFFERENCE_DAYS = 2;

/** Needs `members` in scope. */
const MEMBER_LIST = `
  SELECT uid, nickname, streak, is_met AS "metToday", is_blocked AS "isBlocked"
  FROM members
  ORDER BY join_order`;

/**
 * A note stays until the day of its posting has ended for both its author and the reader. Needs
 * `members` and `reader` in scope.
 */
const NOTE_LIST = `
  SELECT id, uid, nickname, date, text
  FROM notes JOIN members USING (uid)
  WHERE group_id = $3 AND date >= reader.today - ${MAX_DATE_DIFFERENCE_DAYS}
    AND NOT is_hidden AND NOT is_blocked
    AND (
      date >= members.today
      OR created_at >= (SELECT date_trunc('day', $1, time_zone) FROM accounts WHERE uid = $2)
    )
  ORDER BY created_at, join_order`;

const GROUP_DETAIL_SQL = `
  WITH members AS (
    SELECT uid, nickname, join_order, today, amount, is_met, is_muted,
           -- A streak stands until the member's today ends.
           CASE WHEN streak_ends_on >= today - 1 THEN streak_day_count ELSE 0 END AS streak,
           uid = ANY (ARRAY(SELECT blocked_uid FROM blocks WHERE uid = $2)) AS is_blocked
    FROM groups, LATERAL (${MEMBERS_TODAY}) AS members
    WHERE groups.id = $3
  ), group_detail AS (
    SELECT ${GROUP_COLUMNS}, totals.*, reader.is_muted AS "isMuted", reader.today AS date,
           EXISTS (
             SELECT FROM notes WHERE group_id = $3 AND uid = $2 AND date = reader.today
           ) AS "hasPostedNote",
           ARRAY(SELECT member FROM (${MEMBER_LIST}) AS member) AS members,
           ARRAY(SELECT note FROM (${NOTE_LIST}) AS note) AS notes
    FROM groups, members AS reader,
      (SELECT ${TOTAL_COLUMNS}, ${MY_SHARE_COLUMN} FROM members) AS totals
    WHERE groups.id = $3 AND reader.uid = $2
  )
  SELECT row_to_json(group_detail)::text AS text FROM group_detail`;

/** Returns the `GroupDetail` that the member `uid` sees. Throws `not_found` or `not_member`. */
export async function getGroupDetail(
  database: Database,
  { groupId, uid }: MembershipKey,
  now: Date,
): Promise<JsonText> {
  const { rows } = await database.query<{ text: string }>({
    name: "get-group-detail",
    text: GROUP_DETAIL_SQL,
    values: [now, uid, groupId],
  });
  const [row] = rows;
  if (!row) {
    const group = await getGroup(database, groupId);
    throw createNotMemberError(group.id);
  }
  return new JsonText(row.text);
}
