import type { DailyProgress } from "@hapjang/contracts/api/progress";
import type { LocalDate } from "@hapjang/contracts/primitives";

import type { Database } from "../database/pool";
import { ACCOUNT_TODAY, HAS_PRACTICE, MEETS_STANDARD } from "../groups/sqlFragments";

const MIN_TOGETHER_MEMBER_COUNT = 2;

export async function upsertProgress(
  database: Database,
  uid: string,
  date: LocalDate,
  { bowCount, meditationMin, targetMet }: DailyProgress,
): Promise<void> {
  await database.query({
    name: "upsert-progress",
    text: `INSERT INTO daily_progress (uid, date, bow_count, meditation_min, target_met)
           VALUES ($1, $2, $3, $4, $5)
           ON CONFLICT (uid, date) DO UPDATE SET bow_count = $3, meditation_min = $4, target_met = $5`,
    values: [uid, date, bowCount, meditationMin, targetMet],
  });
}

/**
 * Recomputes the streak and the last active date of each membership of `uid` from all of its
 * progress, so that dates may arrive in any order and be edited.
 */
export async function updateMemberActivity(database: Database, uid: string): Promise<void> {
  await database.query({
    name: "update-member-activity",
    text: `UPDATE memberships
           SET last_active_on = greatest(
                 joined_on, (SELECT max(date) FROM daily_progress WHERE uid = $1 AND ${HAS_PRACTICE})
               ),
               (streak_day_count, streak_ends_on) = (
                 SELECT count(*), max(date)
                 FROM (
                   SELECT date, max(date) OVER () - date AS day_offset,
                          row_number() OVER (ORDER BY date DESC) - 1 AS row_offset
                   FROM daily_progress
                   WHERE uid = $1 AND CASE groups.standard
                     WHEN 'own-target' THEN bow_count > 0
                     WHEN 'any-practice' THEN ${HAS_PRACTICE}
                     WHEN 'meditation-goal' THEN meditation_min > 0
                   END
                 ) AS practice_days
                 -- The offsets are equal back to the first missing date.
                 WHERE day_offset = row_offset
               )
           FROM groups
           WHERE groups.id = group_id AND uid = $1`,
    values: [uid],
  });
}

/** Marks and returns the groups whose standard `uid` has newly met, if `date` is their today. */
export async function claimMetAnnouncements(
  database: Database,
  uid: string,
  date: LocalDate,
  now: Date,
): Promise<string[]> {
  const { rows } = await database.query<{ groupId: string }>({
    name: "claim-met-announcements",
    text: `UPDATE memberships SET last_announced_on = date
           FROM groups, accounts JOIN daily_progress USING (uid)
           WHERE memberships.uid = $2 AND accounts.uid = $2 AND groups.id = group_id
             AND date = $3 AND date = ${ACCOUNT_TODAY} AND date IS DISTINCT FROM last_announced_on
             AND ${MEETS_STANDARD}
           RETURNING group_id AS "groupId"`,
    values: [now, uid, date],
  });
  return rows.map(({ groupId }) => groupId);
}

/**
 * Stores `date` as a together-day if every member who had joined by then met the standard. Call it
 * after the progress is committed, so that the last of several concurrent callers sees it all.
 */
export async function recordTogetherDay(
  database: Database,
  groupId: string,
  date: LocalDate,
): Promise<void> {
  await database.query({
    name: "record-together-day",
    text: `WITH inserted AS (
             INSERT INTO together_days (group_id, date)
             SELECT $1::uuid, $2::date
             FROM groups
             JOIN memberships ON group_id = groups.id AND joined_on <= $2
             LEFT JOIN daily_progress ON daily_progress.uid = memberships.uid AND date = $2
             WHERE groups.id = $1
             HAVING count(*) >= ${MIN_TOGETHER_MEMBER_COUNT} AND bool_and(${MEETS_STANDARD})
             ON CONFLICT DO NOTHING
             RETURNING group_id
           )
           UPDATE groups SET together_day_count = together_day_count + 1
           FROM inserted WHERE id = inserted.group_id`,
    values: [groupId, date],
  });
}
