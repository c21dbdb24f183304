import { Mutex } from "async-mutex";

import type { AccountSession } from "../../../core/api/accountSession";
import { combineSubscriptions, type Unsubscribe } from "../../../core/emitter";
import { createObservable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { GroupListCache } from "./startGroupListCache";

export interface GroupConnectionOptions extends Pick<
  DeviceServices,
  "groupSocket" | "isOnline" | "pushGateway" | "reportError"
> {
  accountSession: AccountSession;
}

/** Keeps the socket connected and the push gateway registered while the user is in a group. */
export function startGroupConnection(
  listCache: GroupListCache,
  { accountSession, groupSocket, isOnline, pushGateway, reportError }: GroupConnectionOptions,
): Unsubscribe {
  /** The session token, or `null` while the user is in no group. */
  const memberToken = createObservable<string | null>(null);
  const tokenMutex = new Mutex();

  function updateMemberToken() {
    tokenMutex
      .runExclusive(async () =>
        memberToken.setState(listCache.hasMembership() ? await accountSession.getToken() : null),
      )
      .catch((error: unknown) => reportError("Reading the token for the socket failed", error));
  }

  function updateSocket() {
    const token = memberToken.getState();
    if (token && isOnline.getState()) {
      groupSocket.connect(token);
    } else {
      groupSocket.disconnect();
    }
  }

  return combineSubscriptions(
    listCache.subscribe(updateMemberToken),
    isOnline.subscribe(updateSocket),
    memberToken.subscribe(updateSocket),
    memberToken.subscribe((token) =>
      token ? pushGateway.register(token) : pushGateway.unregister(),
    ),
    groupSocket.onEvent((event) => {
      if (event.name === "tokenRefused") {
        accountSession
          .expireSession(event.token)
          .catch((error: unknown) => reportError("Expiring the session failed", error));
      }
    }),
    () => groupSocket.disconnect(),
  );
}
