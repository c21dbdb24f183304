/** The tests change the database directly, as an instance does that dies before publishing. */
import { millisecondsInMinute } from "date-fns/constants";

import { setUpFakeIntervals } from "../../support/fakeIntervals";
import { createMember, setUpServerPerTest } from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";

setUpFakeIntervals();
const server = setUpServerPerTest();

test.each([
  ["session was deleted", "DELETE FROM auth_sessions"],
  ["session has expired", "UPDATE auth_sessions SET expires_at = '2027-01-01'"],
  ["user has left a group", "DELETE FROM memberships"],
  [
    "user has joined another group",
    `INSERT INTO memberships (group_id, uid, joined_on, last_active_on)
     SELECT id, uid, joined_on, last_active_on FROM memberships, groups WHERE kind = 'silent'`,
  ],
])("closes within a minute a socket whose %s", async (_change, sql) => {
  const { waitForEvent } = await subscribeUser(server, await createMember(server));
  await server.pool.query(sql);

  jest.advanceTimersByTime(millisecondsInMinute);

  expect(await waitForEvent("disconnect")).toBe("transport close");
});

test("keeps a socket whose rooms are current", async () => {
  const member = await createMember(server);
  const currentSocket = await subscribeUser(server, member);
  const staleSocket = await subscribeUser(server, await server.signIn());
  await server.pool.query("DELETE FROM auth_sessions WHERE uid <> $1", [member.uid]);
  jest.advanceTimersByTime(millisecondsInMinute);
  await staleSocket.waitForEvent("disconnect");

  await member.postNote();

  expect(await currentSocket.signOutAndListEvents("note:new")).toHaveLength(1);
});
