/**
 * The group rules that several queries share. They are SQL so that a member's count is summed
 * inside PostgreSQL and never reaches the code that builds responses and events.
 */
import { DAILY_MEDITATION_GOAL_MIN } from "@hapjang/contracts/limits";

/** The fields of `Group`. Needs `groups` in scope. */
export const GROUP_COLUMNS = `
  groups.id, groups.kind, groups.badge_key AS "badgeKey",
  groups.sequence_number AS "sequenceNumber", groups.standard,
  CASE groups.standard WHEN 'meditation-goal' THEN 'minutes' ELSE 'bows' END AS unit,
  groups.amount_per_member AS "amountPerMember",
  groups.amount_per_member * groups.member_count AS "dailyTarget", groups.opened_at AS "openedAt",
  groups.member_count AS "memberCount", groups.together_day_count AS "togetherDays"`;

/** An account's own calendar date. Needs `accounts` in scope and the current time as `$1`. */
export const ACCOUNT_TODAY = "($1::timestamptz AT TIME ZONE accounts.time_zone)::date";

/** Needs `daily_progress` in scope. */
export const HAS_PRACTICE = "(bow_count > 0 OR meditation_min > 0)";

/** Needs `groups` and `daily_progress` in scope. False for a missing row of an outer join. */
export const MEETS_STANDARD = `
  CASE groups.standard
    WHEN 'own-target' THEN target_met
    WHEN 'any-practice' THEN ${HAS_PRACTICE}
    WHEN 'meditation-goal' THEN meditation_min >= ${DAILY_MEDITATION_GOAL_MIN}
  END IS TRUE`;

/** Each member of a group on their own today. Needs `groups` in scope and the time as `$1`. */
export const MEMBERS_TODAY = `
  SELECT memberships.*, account.nickname, account.today, ${MEETS_STANDARD} AS is_met,
         coalesce(
           CASE groups.standard WHEN 'meditation-goal' THEN meditation_min ELSE bow_count END, 0
         ) AS amount
  FROM memberships
  -- OFFSET 0 keeps both joins index lookups. The planner would otherwise scan a small table in full.
  CROSS JOIN LATERAL (
    SELECT nickname, ${ACCOUNT_TODAY} AS today FROM accounts WHERE uid = memberships.uid OFFSET 0
  ) AS account
  LEFT JOIN LATERAL (
    SELECT bow_count, meditation_min, target_met FROM daily_progress
    WHERE uid = memberships.uid AND date = account.today OFFSET 0
  ) AS daily_progress ON true
  WHERE memberships.group_id = groups.id`;

/** Aggregates over `MEMBERS_TODAY`. */
export const TOTAL_COLUMNS = `
  coalesce(sum(amount), 0)::integer AS total, count(*) FILTER (WHERE is_met)::integer AS "metCount"`;

/** Aggregates over `MEMBERS_TODAY`. Needs the user's uid as `$2`. */
export const MY_SHARE_COLUMN = `max(amount) FILTER (WHERE uid = $2) AS "myShare"`;
