import type { GroupEvent } from "@hapjang/contracts/api/groupEvents";

import type { Unsubscribe } from "../emitter";

export type PushMessage =
  | ({ name: "note:new" } & Pick<GroupEvent<"note:new">, "group" | "note">)
  | ({ name: "member:met" } & Pick<GroupEvent<"member:met">, "group" | "member">);

/** Delivers the group events that deserve an alert. Mutes and blocks are already applied. */
export interface PushGateway {
  /** Starts delivery for the account that the session token `token` belongs to. */
  register(token: string): void;
  unregister(): void;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
