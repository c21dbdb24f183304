import { tz } from "@date-fns/tz";
import type { DailyProgress } from "@hapjang/contracts/api/progress";
import type { LocalDate } from "@hapjang/contracts/primitives";
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";

import { updateAccount } from "../account/queries";
import type { Database } from "../database/pool";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { listMemberships } from "../groups/membershipQueries";
import { HttpError } from "../http/HttpError";
import { publishMemberMet, publishTotals } from "../realtime/publishEvents";
import {
  claimMetAnnouncements,
  recordTogetherDay,
  updateMemberActivity,
  upsertProgress,
} from "./queries";

/** No time zone is more than a day ahead of UTC. */
function assertDateHasStarted(date: LocalDate, now: Date): void {
  const maxDate = formatISO(addDays(now, 1, { in: tz("UTC") }), { representation: "date" });
  if (date > maxDate) {
    throw new HttpError("date_out_of_range", `date must be ${maxDate} or earlier, got ${date}`);
  }
}

/** Returns the ids of the groups that `uid` had joined by `date`. Throws when there are none. */
async function getAffectedGroupIds(
  database: Database,
  uid: string,
  date: LocalDate,
): Promise<string[]> {
  const memberships = await listMemberships(database, uid);
  if (memberships.length === 0) {
    throw new HttpError("not_member", "Only a member of a group can send progress");
  }
  const groupIds = memberships
    .filter(({ joinedOn }) => joinedOn <= date)
    .map(({ groupId }) => groupId);
  if (groupIds.length === 0) {
    throw new HttpError("date_out_of_range", `date ${date} is before the user joined a group`);
  }
  return groupIds;
}

export async function saveProgress(
  context: GroupContext,
  uid: string,
  date: LocalDate,
  { timeZone, ...progress }: DailyProgress & { timeZone: string },
): Promise<void> {
  const { pool, clock } = context;
  const now = clock.now();
  assertDateHasStarted(date, now);

  const saved = await runTransaction(pool, async (client) => {
    const { nickname } = await updateAccount(client, uid, { timeZone });
    const groupIds = await getAffectedGroupIds(client, uid, date);
    await upsertProgress(client, uid, date, progress);
    await updateMemberActivity(client, uid);
    const metGroupIds = await claimMetAnnouncements(client, uid, date, now);
    return { nickname, groupIds, metGroupIds };
  });

  for (const groupId of saved.groupIds) {
    await recordTogetherDay(pool, groupId, date);
  }
  for (const groupId of saved.metGroupIds) {
    await publishMemberMet(context, groupId, { uid, nickname: saved.nickname });
  }
  await publishTotals(context, saved.groupIds);
}
