import { type GroupList, MAX_GROUP_MEMBER_COUNT } from "@hapjang/contracts/api/groups";
import { BADGE_KEYS } from "@hapjang/contracts/badgeKeys";

import type { Database } from "../database/pool";
import { GROUP_COLUMNS, MEMBERS_TODAY, MY_SHARE_COLUMN, TOTAL_COLUMNS } from "./sqlFragments";

/** Every series, in the order of the list. */
const SERIES_ARRAY = `'{daily-any,silent,${BADGE_KEYS.join(",")}}'::text[]`;

/** A subquery hides the value from the planner, which would otherwise plan again for each uid. */
const READER_UID = "(SELECT $2::uuid)";

const LIST_GROUPS_SQL = `
  WITH own_groups AS (
    SELECT groups.*, is_muted, join_order
    FROM memberships JOIN groups ON groups.id = group_id
    WHERE uid = ${READER_UID}
  ), other_series AS (
    -- An open series always has a group with room, so a NULL id means that it has not opened.
    SELECT all_series.*, first_with_room.*
    FROM unnest(${SERIES_ARRAY}) WITH ORDINALITY AS all_series (series_key, list_index)
    LEFT JOIN LATERAL (
      SELECT * FROM groups
      WHERE series = series_key AND member_count < ${MAX_GROUP_MEMBER_COUNT}
      ORDER BY sequence_number LIMIT 1
    ) AS first_with_room ON true
    WHERE series_key NOT IN (SELECT series FROM own_groups)
  ), joined AS (
    SELECT ${GROUP_COLUMNS}, totals.*, is_muted AS "isMuted"
    FROM own_groups AS groups,
      LATERAL (
        SELECT ${TOTAL_COLUMNS}, ${MY_SHARE_COLUMN} FROM (${MEMBERS_TODAY}) AS members
      ) AS totals
    ORDER BY join_order
  ), joinable AS (
    SELECT ${GROUP_COLUMNS} FROM other_series AS groups WHERE id IS NOT NULL ORDER BY list_index
  ), gathering AS (
    SELECT series_key AS "badgeKey", holder_count AS "holderCount"
    FROM other_series,
      LATERAL (
        SELECT count(*) AS holder_count FROM badge_holders WHERE badge_key = series_key
      ) AS holders
    WHERE id IS NULL AND holder_count > 0
    ORDER BY holder_count DESC, list_index
  )
  SELECT (SELECT coalesce(json_agg(joined), '[]') FROM joined) AS joined,
         (SELECT coalesce(json_agg(joinable), '[]') FROM joinable) AS joinable,
         (SELECT coalesce(json_agg(gathering), '[]') FROM gathering) AS gathering,
         to_json(ARRAY(SELECT badge_key FROM badge_holders WHERE uid = ${READER_UID})) AS "heldBadgeKeys",
         EXISTS (
           SELECT FROM accounts WHERE uid = ${READER_UID} AND rules_accepted_at IS NOT NULL
         ) AS "hasAcceptedRules"`;

/** Returns the list as the account `uid` sees it, or the public list when `uid` is `null`. */
export async function listGroups(
  database: Database,
  uid: string | null,
  now: Date,
): Promise<GroupList> {
  const { rows } = await database.query<GroupList>({
    name: "list-groups",
    text: LIST_GROUPS_SQL,
    values: [now, uid],
  });
  const [groupList] = rows;
  if (!groupList) {
    throw new Error("The list-groups query returned no row");
  }
  return groupList;
}
