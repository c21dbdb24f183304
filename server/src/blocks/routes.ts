import {
  createBlockEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
} from "@hapjang/contracts/api/blocks";

import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { defineRoute, type Route } from "../http/route";
import { lockAccountPair } from "./lockAccountPair";
import { deleteBlock, insertBlock, listBlockedMembers } from "./queries";

export function createBlockRoutes({ pool, clock }: GroupContext): Route[] {
  return [
    defineRoute(listBlocksEndpoint, async ({ session }) => ({
      blockedMembers: await listBlockedMembers(pool, session.uid),
    })),

    defineRoute(createBlockEndpoint, ({ session, body }) =>
      runTransaction(pool, async (client) => {
        await lockAccountPair(client, session.uid, body.blockedUid);
        await insertBlock(client, session.uid, body.blockedUid, clock.now());
      }),
    ),

    defineRoute(deleteBlockEndpoint, ({ session, params }) =>
      deleteBlock(pool, session.uid, params.uid),
    ),
  ];
}
