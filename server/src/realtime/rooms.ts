import type { MembershipKey } from "../groups/membershipQueries";
import type { SocketServer } from "./socketServer";

export function getGroupRoom(groupId: string): string {
  return `group:${groupId}`;
}

/** Holds the sockets of all the account's phones. */
export function getAccountRoom(uid: string): string {
  return `account:${uid}`;
}

/** Holds the sockets of one signed-in phone. */
export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function subscribeToGroup(
  socketServer: SocketServer,
  { groupId, uid }: MembershipKey,
): void {
  socketServer.in(getAccountRoom(uid)).socketsJoin(getGroupRoom(groupId));
}
