import { MAX_OPEN_REPORT_COUNT } from "@hapjang/contracts/api/reports";
import { countBy } from "es-toolkit";

import { listOpenReports } from "../../../server/src/moderation/queries";
import { createMembers, insertAccounts, setUpServerPerTest } from "../../support/groupServer";

const server = setUpServerPerTest();

let reporter;
let target;
beforeEach(async () => {
  [reporter, target] = await createMembers(server, 2);
});

function sendReport(fields = {}) {
  return reporter.sendRequest("POST", "/reports", {
    targetUid: target.uid,
    reason: "spam",
    ...fields,
  });
}

test("stores separate reports on a note and on its author's nickname", async () => {
  const noteId = (await target.postNote()).body.id;

  await sendReport({ noteId });
  await sendReport();

  expect(await listOpenReports(server.pool)).toMatchObject([{ noteId }, { noteId: null }]);
});

test("keeps one report with the latest reason when it is repeated", async () => {
  await sendReport();

  await sendReport({ reason: "offensive" });

  expect(await listOpenReports(server.pool)).toMatchObject([{ reason: "offensive" }]);
});

test("keeps a report open after its reporter's account is deleted", async () => {
  await sendReport();

  await reporter.sendRequest("DELETE", "/account");

  expect(await listOpenReports(server.pool)).toHaveLength(1);
});

test("refuses a note that the target did not write", async () => {
  const noteId = (await reporter.postNote()).body.id;

  expect((await sendReport({ noteId })).status).toBe(404);
});

test("refuses an unknown reason", async () => {
  expect((await sendReport({ reason: "boring" })).status).toBe(400);
});

describe("with room for one more open report", () => {
  beforeEach(async () => {
    await server.pool.query(
      `INSERT INTO reports (reporter_uid, target_uid, reason, created_at)
       SELECT $1, unnest($2::uuid[]), 'spam', now()`,
      [reporter.uid, await insertAccounts(server, MAX_OPEN_REPORT_COUNT - 1)],
    );
  });

  test("accepts one of five simultaneous reports", async () => {
    const uids = await insertAccounts(server, 5);

    const responses = await Promise.all(uids.map((targetUid) => sendReport({ targetUid })));

    expect(countBy(responses, ({ status, body }) => body?.error.code ?? status)).toEqual({
      204: 1,
      too_many_reports: 4,
    });
  });

  test("does not count a report that a moderator has closed", async () => {
    const noteId = (await target.postNote()).body.id;
    await sendReport();
    await server.pool.query("UPDATE reports SET resolution = 'dismiss' WHERE id = 1");

    expect((await sendReport({ noteId })).status).toBe(204);
  });
});
