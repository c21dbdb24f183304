import { listOpenReports } from "../../../server/src/moderation/queries";
import { createMembers, setUpServerPerTest } from "../../support/groupServer";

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
