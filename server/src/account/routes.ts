import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from "@hapjang/contracts/api/account";

import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { HttpError } from "../http/HttpError";
import { defineRoute, type Route } from "../http/route";
import { assertTextAllowed } from "../text/wordFilter";
import { deleteAccount } from "./deleteAccount";
import { getAccount, lockAccount, updateAccount } from "./queries";

export function createAccountRoutes(context: ServerContext): Route[] {
  const { pool } = context;
  return [
    defineRoute(getAccountEndpoint, ({ session }) => getAccount(pool, session.uid)),

    defineRoute(updateAccountEndpoint, ({ session, body }) =>
      runTransaction(pool, async (client) => {
        if (body.nickname !== undefined) {
          const { isSuspended } = await lockAccount(client, session.uid);
          if (isSuspended) {
            throw new HttpError("account_suspended", "A suspended account cannot set a nickname");
          }
          assertTextAllowed("nickname", body.nickname);
        }
        return updateAccount(client, session.uid, body);
      }),
    ),

    defineRoute(deleteAccountEndpoint, ({ session }) => deleteAccount(context, session.uid)),
  ];
}
