import { createReportEndpoint } from "@hapjang/contracts/api/reports";

import { lockAccountPair } from "../blocks/lockAccountPair";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { defineRoute, type Route } from "../http/route";
import { assertNoteAuthor, upsertReport } from "./queries";

export function createReportRoutes({ pool, clock }: GroupContext): Route[] {
  return [
    defineRoute(createReportEndpoint, ({ session, body }) =>
      runTransaction(pool, async (client) => {
        await lockAccountPair(client, session.uid, body.targetUid);
        if (body.noteId) {
          await assertNoteAuthor(client, body.noteId, body.targetUid);
        }
        await upsertReport(client, session.uid, body, clock.now());
      }),
    ),
  ];
}
