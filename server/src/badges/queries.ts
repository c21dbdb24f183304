import type { SharedBadge } from "@hapjang/contracts/api/badges";
import { REQUIRED_HOLDER_COUNT } from "@hapjang/contracts/api/groups";
import type { BadgeKey } from "@hapjang/contracts/badgeKeys";

import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";
import { getBadgeGroupRules } from "./badgeGroupRules";

export async function listSharedBadges(database: Database, uid: string): Promise<SharedBadge[]> {
  const { rows } = await database.query<SharedBadge>(
    `SELECT badge_key AS key, earned_at AS "earnedAt" FROM badge_holders
     WHERE uid = $1 AND earned_at IS NOT NULL
     ORDER BY badge_key`,
    [uid],
  );
  return rows;
}

/** Shared badges stay, whether or not `badgeKeys` has them. */
export async function replaceHeldBadges(
  client: Database,
  uid: string,
  badgeKeys: BadgeKey[],
): Promise<void> {
  await client.query(
    "DELETE FROM badge_holders WHERE uid = $1 AND earned_at IS NULL AND badge_key <> ALL ($2)",
    [uid, badgeKeys],
  );
  await client.query(
    "INSERT INTO badge_holders (uid, badge_key) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING",
    [uid, badgeKeys],
  );
}

/** Keeps the date of a badge that is shared already. Throws unless `uid` holds the badge. */
export async function shareBadge(
  database: Database,
  uid: string,
  { key, earnedAt }: { key: BadgeKey; earnedAt: string | undefined },
): Promise<void> {
  const { rows } = await database.query<{ isShared: boolean }>(
    `UPDATE badge_holders SET earned_at = coalesce(earned_at, $3)
     WHERE uid = $1 AND badge_key = $2
     RETURNING earned_at IS NOT NULL AS "isShared"`,
    [uid, key, earnedAt],
  );
  const [badge] = rows;
  if (!badge) {
    throw new HttpError("badge_required", `The group needs the badge ${key}`);
  }
  if (!badge.isShared) {
    throw new HttpError("invalid_request", "body.badgeEarnedAt: is required by a badge group");
  }
}

/**
 * Opens the first group of each badge that has enough holders. Call it after the holders are
 * committed: the last of several concurrent callers then counts them all, and the unique
 * constraint on the series admits one group.
 */
export async function openBadgeGroups(
  database: Database,
  badgeKeys: BadgeKey[],
  now: Date,
): Promise<void> {
  const candidates = badgeKeys.map((key) => ({ key, ...getBadgeGroupRules(key) }));
  await database.query(
    `WITH unopened AS MATERIALIZED (
       SELECT * FROM json_to_recordset($1) AS candidate (key text, standard text, "amountPerMember" integer)
       WHERE NOT EXISTS (SELECT FROM groups WHERE series = key AND sequence_number = 1)
     )
     INSERT INTO groups (kind, badge_key, standard, amount_per_member, opened_at)
     SELECT 'badge', key, standard, "amountPerMember", $2 FROM unopened
     WHERE (SELECT count(*) FROM badge_holders WHERE badge_key = key) >= $3
     ORDER BY key
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(candidates), now, REQUIRED_HOLDER_COUNT],
  );
}
