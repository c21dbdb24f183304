import { putProgressEndpoint } from "@hapjang/contracts/api/progress";

import type { GroupContext } from "../groups/groupContext";
import { defineRoute, type Route } from "../http/route";
import { saveProgress } from "./saveProgress";

export function createProgressRoutes(context: GroupContext): Route[] {
  return [
    defineRoute(putProgressEndpoint, ({ session, params, body }) =>
      saveProgress(context, session.uid, params.date, body),
    ),
  ];
}
