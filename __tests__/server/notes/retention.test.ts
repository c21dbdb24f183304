import { listOpenReports } from "../../../server/src/moderation/queries";
import { createMembers, runPeriodicTasks, setUpServerPerTest } from "../../support/groupServer";

const EIGHTH_DAY = "2027-03-17T12:01:00+09:00";

const server = setUpServerPerTest();

test("deletes only the notes that are older than seven days", async () => {
  const [author] = await createMembers(server, 1);
  await author.postNote("First day");
  server.clock.setTime("2027-03-11T12:00:00+09:00");
  await author.postNote("Second day");
  server.clock.setTime(EIGHTH_DAY);

  await runPeriodicTasks(server);

  expect((await server.pool.query("SELECT text FROM notes")).rows).toEqual([
    { text: "Second day" },
  ]);
});

test("keeps a reported note for the moderator", async () => {
  const [author, reporter] = await createMembers(server, 2);
  const noteId = (await author.postNote("Buy cushions")).body.id;
  await reporter.sendRequest("POST", "/reports", { targetUid: author.uid, noteId, reason: "spam" });
  server.clock.setTime(EIGHTH_DAY);

  await runPeriodicTasks(server);

  expect(await listOpenReports(server.pool)).toMatchObject([{ noteText: "Buy cushions" }]);
});
