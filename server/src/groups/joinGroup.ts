import type { ParsedRequest } from "@hapjang/contracts/api/endpoint";
import { type joinGroupEndpoint, MAX_GROUP_MEMBER_COUNT } from "@hapjang/contracts/api/groups";

import { updateAccount } from "../account/queries";
import { shareBadge } from "../badges/queries";
import type { Database } from "../database/pool";
import { runTransaction } from "../database/transaction";
import { HttpError } from "../http/HttpError";
import { updateMemberActivity } from "../progress/queries";
import { publishTotals } from "../realtime/publishEvents";
import { subscribeToGroup } from "../realtime/rooms";
import { assertTextAllowed } from "../text/wordFilter";
import type { GroupContext } from "./groupContext";
import { ensureGroupWithRoom, getGroup, type GroupRow, lockSeries } from "./groupQueries";
import { insertMembership, listMemberships, type MembershipKey } from "./membershipQueries";

type JoinRequest = ParsedRequest<typeof joinGroupEndpoint>["body"];

async function addMember(client: Database, group: GroupRow, uid: string, now: Date): Promise<void> {
  await lockSeries(client, group.series);
  // Read again, because other joins may have committed while this one waited for the lock.
  const { memberCount } = await getGroup(client, group.id);
  if (memberCount >= MAX_GROUP_MEMBER_COUNT) {
    throw new HttpError("group_full", `The group ${group.id} has ${memberCount} members`);
  }
  await insertMembership(client, { groupId: group.id, uid }, now);
  await ensureGroupWithRoom(client, group.series, now);
  await updateMemberActivity(client, uid);
}

/** For a current member it changes only the nickname and time zone, so a retry is harmless. */
export async function joinGroup(
  context: GroupContext,
  { groupId, uid }: MembershipKey,
  { nickname, timeZone, badgeEarnedAt }: JoinRequest,
): Promise<void> {
  assertTextAllowed("nickname", nickname);

  await runTransaction(context.pool, async (client) => {
    const group = await getGroup(client, groupId);
    const account = await updateAccount(client, uid, { nickname, timeZone });
    if (account.isSuspended) {
      throw new HttpError("account_suspended", "A suspended account cannot join a group");
    }

    const memberships = await listMemberships(client, uid);
    const membership = memberships.find(({ series }) => series === group.series);
    if (membership?.groupId === groupId) {
      return;
    }
    if (membership) {
      throw new HttpError("already_in_series", `The user is in another ${group.series} group`);
    }
    if (group.badgeKey) {
      await shareBadge(client, uid, { key: group.badgeKey, earnedAt: badgeEarnedAt });
    }
    await addMember(client, group, uid, context.clock.now());
  });

  subscribeToGroup(context.socketServer, { groupId, uid });
  await publishTotals(context, [groupId]);
}
