import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { ServerContext } from "../context";
import { deleteExpiredNotes } from "../notes/queries";
import { closeStaleSockets } from "../realtime/closeStaleSockets";
import { publishRemoval } from "../realtime/publishEvents";
import { getAccountRoom, getSessionRoom } from "../realtime/rooms";
import { createTaskRunner, type TaskRunner } from "../taskRunner";
import type { GroupContext } from "./groupContext";
import { removeInactiveMembers } from "./removeMembers";

/** Starts the periodic work of groups, and the work that follows a sign-out or a deletion. */
export function startGroupTasks(
  context: GroupContext & Pick<ServerContext, "accountEvents">,
): TaskRunner {
  const { pool, clock, logger, socketServer, accountEvents } = context;
  const tasks = createTaskRunner(logger);

  tasks.repeatTask("closeStaleSockets", millisecondsInMinute, () => closeStaleSockets(context));
  tasks.repeatTask("removeInactiveMembers", 15 * millisecondsInMinute, () =>
    removeInactiveMembers(context),
  );
  tasks.repeatTask("deleteExpiredNotes", millisecondsInHour, () =>
    deleteExpiredNotes(pool, clock.now()),
  );

  accountEvents.on("signedOut", ({ sessionId }) => {
    socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
  });
  accountEvents.on("accountDeleted", ({ uid, groupIds }) => {
    socketServer.in(getAccountRoom(uid)).disconnectSockets(true);
    tasks.runTask("publishRemoval", () => publishRemoval(context, uid, groupIds));
  });
  return tasks;
}
