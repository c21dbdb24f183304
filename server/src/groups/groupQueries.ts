import type { GroupEvent } from "@hapjang/contracts/api/groupEvents";
import { type Group, MAX_GROUP_MEMBER_COUNT } from "@hapjang/contracts/api/groups";

import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";
import { GROUP_COLUMNS, MEMBERS_TODAY, TOTAL_COLUMNS } from "./sqlFragments";

export type GroupRow = Omit<Group, "openedAt"> & { series: string };

function getGroupRow<Row>([row]: Row[], groupId: string): Row {
  if (!row) {
    throw new HttpError("not_found", `No group has the id ${groupId}`);
  }
  return row;
}

export async function getGroup(database: Database, groupId: string): Promise<GroupRow> {
  const { rows } = await database.query<GroupRow>(
    `SELECT ${GROUP_COLUMNS}, series FROM groups WHERE id = $1`,
    [groupId],
  );
  return getGroupRow(rows, groupId);
}

export async function getGroupTotals(
  database: Database,
  groupId: string,
  now: Date,
): Promise<GroupEvent<"group:progress">> {
  const { rows } = await database.query<GroupEvent<"group:progress">>({
    name: "get-group-totals",
    text: `SELECT id AS "groupId", "memberCount", "dailyTarget", "togetherDays", totals.*
           FROM (SELECT ${GROUP_COLUMNS} FROM groups WHERE id = $2) AS groups,
             LATERAL (SELECT ${TOTAL_COLUMNS} FROM (${MEMBERS_TODAY}) AS members) AS totals`,
    values: [now, groupId],
  });
  return getGroupRow(rows, groupId);
}

/** Serialises the joins of one series, across instances, until the transaction ends. */
export async function lockSeries(client: Database, series: string): Promise<void> {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('series'), hashtext($1))", [series]);
}

/** Opens the next group of `series` unless one has room. The caller holds the series lock. */
export async function ensureGroupWithRoom(
  client: Database,
  series: string,
  now: Date,
): Promise<void> {
  await client.query(
    `INSERT INTO groups (kind, badge_key, standard, amount_per_member, sequence_number, opened_at)
     SELECT kind, badge_key, standard, amount_per_member, sequence_number + 1, $2
     FROM groups
     WHERE series = $1
       AND NOT EXISTS (
         SELECT FROM groups WHERE series = $1 AND member_count < ${MAX_GROUP_MEMBER_COUNT}
       )
     ORDER BY sequence_number DESC LIMIT 1`,
    [series, now],
  );
}
