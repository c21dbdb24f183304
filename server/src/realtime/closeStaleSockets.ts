import { isEqual } from "es-toolkit";

import type { GroupContext } from "../groups/groupContext";
import { getSubscriptions, type Subscription } from "./queries";
import { getAccountRoom, getGroupRoom, getSessionRoom } from "./rooms";
import type { ClientSocket } from "./socketServer";

function hasExpectedRooms(socket: ClientSocket, { sessionId, uid, groupIds }: Subscription) {
  const rooms = [getSessionRoom(sessionId), getAccountRoom(uid), ...groupIds.map(getGroupRoom)];
  // Socket.IO also puts each socket in a room named after its id.
  return isEqual(socket.rooms, new Set([socket.id, ...rooms]));
}

/**
 * Closes this instance's sockets whose session has ended or whose rooms are outdated. A room change
 * is lost when the instance that committed it dies, or loses the database, before publishing it.
 */
export async function closeStaleSockets({
  pool,
  clock,
  socketServer,
}: GroupContext): Promise<void> {
  const subscribers = [...socketServer.of("/").sockets.values()].flatMap((socket) =>
    socket.data.sessionId ? { socket, sessionId: socket.data.sessionId } : [],
  );
  const sessionIds = subscribers.map(({ sessionId }) => sessionId);
  const subscriptionBySessionId = await getSubscriptions(pool, sessionIds, clock.now());

  for (const { socket, sessionId } of subscribers) {
    const subscription = subscriptionBySessionId.get(sessionId);
    if (!subscription || !hasExpectedRooms(socket, subscription)) {
      // The client reconnects, and is then refused or gets its current rooms.
      socket.conn.close();
    }
  }
}
