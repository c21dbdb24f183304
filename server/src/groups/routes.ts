import {
  getGroupEndpoint,
  joinGroupEndpoint,
  leaveGroupEndpoint,
  listGroupsEndpoint,
  updateMembershipEndpoint,
} from "@hapjang/contracts/api/groups";

import { defineRoute, type Route } from "../http/route";
import { getGroupDetail } from "./getGroupDetail";
import type { GroupContext } from "./groupContext";
import { joinGroup } from "./joinGroup";
import { listGroups } from "./listGroups";
import { setMuted } from "./membershipQueries";
import { leaveGroup } from "./removeMembers";

export function createGroupRoutes(context: GroupContext): Route[] {
  const { pool, clock } = context;
  return [
    defineRoute(listGroupsEndpoint, ({ session }) =>
      listGroups(pool, session?.uid ?? null, clock.now()),
    ),

    defineRoute(getGroupEndpoint, ({ session, params }) =>
      getGroupDetail(pool, { groupId: params.id, uid: session.uid }, clock.now()),
    ),

    defineRoute(joinGroupEndpoint, async ({ session, params, body }) => {
      const membershipKey = { groupId: params.id, uid: session.uid };
      await joinGroup(context, membershipKey, body);
      return getGroupDetail(pool, membershipKey, clock.now());
    }),

    defineRoute(updateMembershipEndpoint, ({ session, params, body }) =>
      setMuted(pool, { groupId: params.id, uid: session.uid }, body.isMuted),
    ),

    defineRoute(leaveGroupEndpoint, ({ session, params }) =>
      leaveGroup(context, { groupId: params.id, uid: session.uid }),
    ),
  ];
}
