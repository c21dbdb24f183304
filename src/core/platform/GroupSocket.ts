import type { GroupEvent } from "@hapjang/contracts/api/groupEvents";

import type { Unsubscribe } from "../emitter";

export type GroupSocketEvent =
  | ({ name: "note:new" } & GroupEvent<"note:new">)
  | ({ name: "member:met" } & GroupEvent<"member:met">)
  | ({ name: "group:progress" } & GroupEvent<"group:progress">)
  /** Follows every connection and reconnection. Earlier events are not replayed. */
  | { name: "subscribed" }
  /** The socket's equivalent of a 401. */
  | { name: "tokenRefused"; token: string };

/** Live events of the user's groups. The server chooses the rooms from the session token. */
export interface GroupSocket {
  /** Replaces any current connection, and reconnects until `disconnect` or `tokenRefused`. */
  connect(token: string): void;
  disconnect(): void;
  onEvent(listener: (event: GroupSocketEvent) => void): Unsubscribe;
}
