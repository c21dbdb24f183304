import type { GroupEvent } from "@hapjang/contracts/api/groupEvents";
import type { MemberIdentity } from "@hapjang/contracts/api/members";
import type { Note } from "@hapjang/contracts/api/notes";

import type { GroupContext } from "../groups/groupContext";
import { getGroup, getGroupTotals } from "../groups/groupQueries";
import type { MembershipKey } from "../groups/membershipQueries";
import { listAlertExceptions } from "./queries";
import { getAccountRoom, getGroupRoom } from "./rooms";
import type { SocketServer } from "./socketServer";

type EmitMemberEvent = (
  recipients: ReturnType<SocketServer["to"]>,
  alertFields: Pick<GroupEvent<"note:new">, "group" | "shouldAlert">,
) => void;

/** An event follows a committed change, so its failure must not fail the request. */
async function publishEvents(
  { adapterPool, logger }: GroupContext,
  emitEvents: () => Promise<void>,
): Promise<void> {
  try {
    await emitEvents();
    // Without this backpressure, requests can queue events faster than one connection sends them.
    await adapterPool.flush();
  } catch (error) {
    logger.error({ err: error }, "Publishing a group event failed");
  }
}

/** Skips the members who have blocked `sender`, and turns the alert off for the other exceptions. */
function publishMemberEvent(
  context: GroupContext,
  sender: MembershipKey,
  emit: EmitMemberEvent,
): Promise<void> {
  const { pool, socketServer } = context;
  return publishEvents(context, async () => {
    const { id, kind, badgeKey, sequenceNumber } = await getGroup(pool, sender.groupId);
    const group = { id, kind, badgeKey, sequenceNumber };
    const exceptions = await listAlertExceptions(pool, sender);
    const exceptionRooms = exceptions.map(({ uid }) => getAccountRoom(uid));
    const noAlertRooms = exceptions
      .filter(({ hasBlockedSender }) => !hasBlockedSender)
      .map(({ uid }) => getAccountRoom(uid));

    emit(socketServer.to(getGroupRoom(id)).except(exceptionRooms), { group, shouldAlert: true });
    // Socket.IO treats an empty list of rooms as every socket.
    if (noAlertRooms.length > 0) {
      emit(socketServer.to(noAlertRooms), { group, shouldAlert: false });
    }
  });
}

export function publishNote(context: GroupContext, groupId: string, note: Note): Promise<void> {
  return publishMemberEvent(context, { groupId, uid: note.uid }, (recipients, alertFields) =>
    recipients.emit("note:new", { ...alertFields, note }),
  );
}

export function publishMemberMet(
  context: GroupContext,
  groupId: string,
  member: MemberIdentity,
): Promise<void> {
  return publishMemberEvent(context, { groupId, uid: member.uid }, (recipients, alertFields) =>
    recipients.emit("member:met", { ...alertFields, member }),
  );
}

export function publishTotals(
  context: GroupContext,
  groupIds: string[],
  excludedRooms: string[] = [],
): Promise<void> {
  const { pool, clock, socketServer } = context;
  return publishEvents(context, async () => {
    for (const groupId of groupIds) {
      const totals = await getGroupTotals(pool, groupId, clock.now());
      socketServer.to(getGroupRoom(groupId)).except(excludedRooms).emit("group:progress", totals);
    }
  });
}

/** Ends the subscriptions of `uid` to `groupIds`, and tells the remaining members. */
export function publishRemoval(
  context: GroupContext,
  uid: string,
  groupIds: string[],
): Promise<void> {
  const accountRoom = getAccountRoom(uid);
  context.socketServer.in(accountRoom).socketsLeave(groupIds.map(getGroupRoom));
  return publishTotals(context, groupIds, [accountRoom]);
}
