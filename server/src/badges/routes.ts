import { listSharedBadgesEndpoint, putBadgesEndpoint } from "@hapjang/contracts/api/badges";

import { lockAccount } from "../account/queries";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { defineRoute, type Route } from "../http/route";
import { listSharedBadges, openBadgeGroups, replaceHeldBadges } from "./queries";

export function createBadgeRoutes({ pool, clock }: GroupContext): Route[] {
  return [
    defineRoute(listSharedBadgesEndpoint, async ({ session }) => ({
      sharedBadges: await listSharedBadges(pool, session.uid),
    })),

    defineRoute(putBadgesEndpoint, async ({ session, body }) => {
      await runTransaction(pool, async (client) => {
        await lockAccount(client, session.uid);
        await replaceHeldBadges(client, session.uid, body.badgeKeys);
      });
      await openBadgeGroups(pool, body.badgeKeys, clock.now());
    }),
  ];
}
