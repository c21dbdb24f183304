import type http from "node:http";

import type { ErrorCode } from "@hapjang/contracts/api/errors";

import { lockAccount } from "../account/queries";
import { authenticateToken } from "../auth/authSessions";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { listGroupIds } from "../groups/membershipQueries";
import { getAccountRoom, getGroupRoom, getSessionRoom } from "./rooms";
import type { ClientSocket } from "./socketServer";

/** The client sends only its handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 1024;
/** On one instance. A phone has one socket, and those it has lost close within 45 s. */
const MAX_SOCKETS_PER_SESSION = 10;

/** Returns the reason to refuse the handshake, or `null` to accept it. */
async function checkHandshake(
  context: GroupContext,
  socket: ClientSocket,
): Promise<ErrorCode | null> {
  try {
    const session = await authenticateToken(context, socket.handshake.auth.token);
    if (!session) {
      return "unauthenticated";
    }
    const sessionRoom = getSessionRoom(session.id);
    const socketCount = socket.nsp.adapter.rooms.get(sessionRoom)?.size ?? 0;
    if (socketCount >= MAX_SOCKETS_PER_SESSION) {
      return "rate_limited";
    }
    await socket.join([sessionRoom, getAccountRoom(session.uid)]);
    return null;
  } catch (error) {
    context.logger.error({ err: error }, "Authenticating a socket failed");
    return "service_unavailable";
  }
}

async function joinGroupRooms(context: GroupContext, socket: ClientSocket): Promise<void> {
  // Checked again, because a sign-out during the handshake found no socket to disconnect.
  const session = await authenticateToken(context, socket.handshake.auth.token);
  if (!session) {
    socket.disconnect(true);
    return;
  }
  // The lock makes a concurrent leave wait until the socket is in the room that it must leave.
  await runTransaction(context.pool, async (client) => {
    await lockAccount(client, session.uid);
    const groupIds = await listGroupIds(client, session.uid);
    await socket.join(groupIds.map(getGroupRoom));
  });
  socket.data.sessionId = session.id;
  socket.emit("subscribed");
}

/** The server chooses each socket's rooms from its session, so a client cannot ask for one. */
export function acceptConnections(context: GroupContext, httpServer: http.Server): void {
  const { socketServer, logger } = context;

  socketServer.use(async (socket, next) => {
    const errorCode = await checkHandshake(context, socket);
    next(errorCode ? new Error(errorCode) : undefined);
  });

  socketServer.on("connection", (socket) => {
    joinGroupRooms(context, socket).catch((error: unknown) => {
      logger.error({ err: error }, "Subscribing a socket failed");
      // Unlike `disconnect`, closing the transport makes the client reconnect.
      socket.conn.close();
    });
  });

  socketServer.attach(httpServer, {
    // HTTP long polling would need sticky sessions across instances.
    transports: ["websocket"],
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
}
