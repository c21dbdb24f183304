import {
  createBlockEndpoint,
  deleteBlockEndpoint,
  listBlocksEndpoint,
  MAX_BLOCK_COUNT,
} from "@hapjang/contracts/api/blocks";

import { lockAccountPair } from "../account/lockAccountPair";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { HttpError } from "../http/HttpError";
import { defineRoute, type Route } from "../http/route";
import { countBlocks, deleteBlock, insertBlock, listBlockedMembers } from "./queries";

export function createBlockRoutes({ pool, clock }: GroupContext): Route[] {
  return [
    defineRoute(listBlocksEndpoint, async ({ session }) => ({
      blockedMembers: await listBlockedMembers(pool, session.uid),
    })),

    defineRoute(createBlockEndpoint, ({ session, body }) =>
      runTransaction(pool, async (client) => {
        await lockAccountPair(client, session.uid, body.blockedUid);
        await insertBlock(client, session.uid, body.blockedUid, clock.now());
        if ((await countBlocks(client, session.uid)) > MAX_BLOCK_COUNT) {
          throw new HttpError("too_many_blocks", `The limit is ${MAX_BLOCK_COUNT} blocked members`);
        }
      }),
    ),

    defineRoute(deleteBlockEndpoint, ({ session, params }) =>
      deleteBlock(pool, session.uid, params.uid),
    ),
  ];
}
