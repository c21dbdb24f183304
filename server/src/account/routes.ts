import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from "@hapjang/contracts/api/account";

import type { ServerContext } from "../context";
import { HttpError } from "../http/HttpError";
import { defineRoute, type Route } from "../http/route";
import { assertTextAllowed } from "../text/wordFilter";
import { deleteAccount } from "./deleteAccount";
import { getAccount, updateAccount } from "./queries";

export function createAccountRoutes(context: ServerContext): Route[] {
  const { pool } = context;
  return [
    defineRoute(getAccountEndpoint, ({ session }) => getAccount(pool, session.uid)),

    defineRoute(updateAccountEndpoint, async ({ session, body }) => {
      if (body.nickname !== undefined) {
        if (session.isSuspended) {
          throw new HttpError("account_suspended", "A suspended account cannot set a nickname");
        }
        assertTextAllowed("nickname", body.nickname);
      }
      return updateAccount(pool, session.uid, body);
    }),

    defineRoute(deleteAccountEndpoint, ({ session }) => deleteAccount(context, session.uid)),
  ];
}
