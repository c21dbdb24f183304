import type { GroupSocket } from "../platform/GroupSocket";
import type { PushGateway } from "../platform/PushGateway";

/** Delivers only while `groupSocket` is connected. Its handshake has already sent the token. */
export function createSocketPushGateway(groupSocket: GroupSocket): PushGateway {
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
    },
    unregister() {
      isRegistered = false;
    },
    onMessage: (listener) =>
      groupSocket.onEvent((event) => {
        if (isRegistered && "shouldAlert" in event && event.shouldAlert) {
          listener(event);
        }
      }),
  };
}
