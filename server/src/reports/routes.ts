import { createReportEndpoint, MAX_OPEN_REPORT_COUNT } from "@hapjang/contracts/api/reports";

import { lockAccountPair } from "../account/lockAccountPair";
import { runTransaction } from "../database/transaction";
import type { GroupContext } from "../groups/groupContext";
import { HttpError } from "../http/HttpError";
import { defineRoute, type Route } from "../http/route";
import { countOpenReports, lockNote, upsertReport } from "./queries";

export function createReportRoutes({ pool, clock }: GroupContext): Route[] {
  return [
    defineRoute(createReportEndpoint, ({ session, body }) =>
      runTransaction(pool, async (client) => {
        await lockAccountPair(client, session.uid, body.targetUid);
        if (body.noteId) {
          await lockNote(client, body.noteId, body.targetUid);
        }
        await upsertReport(client, session.uid, body, clock.now());
        if ((await countOpenReports(client, session.uid)) > MAX_OPEN_REPORT_COUNT) {
          throw new HttpError(
            "too_many_reports",
            `The limit is ${MAX_OPEN_REPORT_COUNT} open reports`,
          );
        }
      }),
    ),
  ];
}
