import { badgeKeySchema } from "@hapjang/contracts/badgeKeys";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { subDays } from "date-fns/subDays";
import { at, range } from "es-toolkit";

import { updateAccount, upsertAccount } from "../../../server/src/account/queries";
import { openBadgeGroups, replaceHeldBadges } from "../../../server/src/badges/queries";
import type { ServerContext } from "../../../server/src/context";
import type { Database } from "../../../server/src/database/pool";
import { runTransaction } from "../../../server/src/database/transaction";
import { insertMembership, listGroupIds } from "../../../server/src/groups/membershipQueries";
import {
  recordTogetherDay,
  updateMemberActivity,
  upsertProgress,
} from "../../../server/src/progress/queries";
import {
  getSampleNote,
  SAMPLE_GATHERINGS,
  SAMPLE_GROUPS,
  SAMPLE_NICKNAMES,
  SAMPLE_SUBJECT_PREFIX,
} from "./sampleData";
import { getPastProgress, getTodayProgress } from "./sampleProgress";

const HISTORY_DAY_COUNT = 42;
const NOTES_PER_GROUP = 2;

export type SeedContext = Pick<ServerContext, "pool" | "clock">;

function formatDate(time: Date): string {
  return formatISO(time, { representation: "date" });
}

function getEpochDay(time: Date): number {
  return differenceInCalendarDays(time, 0);
}

/** Returns the latest date with sample progress, or `null` in a database that has none. */
export async function getLastSeededDate(database: Database): Promise<string | null> {
  const { rows } = await database.query<{ date: string | null }>(
    `SELECT max(date) AS date FROM accounts JOIN daily_progress USING (uid)
     WHERE provider = 'google' AND subject = $1`,
    [`${SAMPLE_SUBJECT_PREFIX}0`],
  );
  return rows[0]?.date ?? null;
}

/** Returns the member's uid. Sample members live in the server's time zone. */
async function seedMember(client: Database, memberIndex: number, now: Date): Promise<string> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const subject = `${SAMPLE_SUBJECT_PREFIX}${memberIndex}`;
  const { uid } = await upsertAccount(client, { provider: "google", subject, timeZone, now });
  await updateAccount(client, uid, { nickname: SAMPLE_NICKNAMES[memberIndex] });

  const groups = SAMPLE_GROUPS.filter(({ memberIndexes }) => memberIndexes.includes(memberIndex));
  const gatherings = SAMPLE_GATHERINGS.filter(({ holderCount }) => memberIndex < holderCount);
  const badgeKeys = [
    // The series of a badge group is its badge key.
    ...groups.flatMap(({ series }) => badgeKeySchema.safeParse(series).data ?? []),
    ...gatherings.map(({ badgeKey }) => badgeKey),
  ];
  await replaceHeldBadges(client, uid, badgeKeys);
  await openBadgeGroups(client, badgeKeys, subDays(now, HISTORY_DAY_COUNT));

  for (const dayOffset of range(HISTORY_DAY_COUNT + 1)) {
    const time = subDays(now, dayOffset);
    const getProgress = dayOffset === 0 ? getTodayProgress : getPastProgress;
    await upsertProgress(
      client,
      uid,
      formatDate(time),
      getProgress(memberIndex, getEpochDay(time)),
    );
  }
  return uid;
}

async function seedGroup(
  client: Database,
  groupId: string,
  uids: string[],
  now: Date,
): Promise<void> {
  for (const uid of uids) {
    if (!(await listGroupIds(client, uid)).includes(groupId)) {
      await insertMembership(client, { groupId, uid }, subDays(now, HISTORY_DAY_COUNT));
    }
    await updateMemberActivity(client, uid);
  }
  for (const dayOffset of range(1, HISTORY_DAY_COUNT + 1)) {
    await recordTogetherDay(client, groupId, formatDate(subDays(now, dayOffset)));
  }

  const firstNoteIndex = getEpochDay(now) * NOTES_PER_GROUP + uids.length;
  for (const noteIndex of range(firstNoteIndex, firstNoteIndex + NOTES_PER_GROUP)) {
    await client.query(
      `INSERT INTO notes (group_id, uid, date, text, created_at)
       SELECT id, $2, $3, $4, $5 FROM groups WHERE id = $1 AND kind <> 'silent'
       ON CONFLICT DO NOTHING`,
      [groupId, uids[noteIndex % uids.length], formatDate(now), getSampleNote(noteIndex), now],
    );
  }
}

/** Creates the sample groups, or brings their progress and notes up to today. */
export async function seedGroups({ pool, clock }: SeedContext): Promise<void> {
  const now = clock.now();
  if ((await getLastSeededDate(pool)) === formatDate(now)) {
    return;
  }
  await runTransaction(pool, async (client) => {
    const uids: string[] = [];
    for (const memberIndex of SAMPLE_NICKNAMES.keys()) {
      uids.push(await seedMember(client, memberIndex, now));
    }
    // Left over when the dev clock was set back.
    await client.query("DELETE FROM daily_progress WHERE uid = ANY ($1) AND date > $2", [
      uids,
      formatDate(now),
    ]);

    for (const { series, memberIndexes } of SAMPLE_GROUPS) {
      const { rows } = await client.query(
        "SELECT id FROM groups WHERE series = $1 AND sequence_number = 1",
        [series],
      );
      await seedGroup(client, rows[0].id, at(uids, memberIndexes), now);
    }
  });
}
