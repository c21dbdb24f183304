import type { ServerContext } from "../context";
import type { AdapterPool } from "../realtime/adapterPool";
import type { SocketServer } from "../realtime/socketServer";

/** The dependencies of the group resources and of the moderation console. */
export interface GroupContext extends Pick<ServerContext, "pool" | "clock" | "logger"> {
  socketServer: SocketServer;
  adapterPool: AdapterPool;
}
