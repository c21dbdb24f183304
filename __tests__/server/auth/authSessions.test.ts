import { addDays } from "date-fns/addDays";
import { range } from "es-toolkit";

import { findTablesContaining } from "../../support/findTablesContaining";
import { runPeriodicTasks } from "../../support/groupServer";
import { setUpServerPerFile } from "../../support/testServer";

const server = setUpServerPerFile();

function advanceDays(dayCount: number) {
  server.clock.setTime(addDays(server.clock.now(), dayCount));
}

test.each([undefined, "invented"])("refuses the token %s", async (token) => {
  const response = await server.sendRequest("GET", "/account", { token });

  expect(response).toMatchObject({ status: 401, body: { error: { code: "unauthenticated" } } });
});

test("stores a session token only as its hash", async () => {
  const { token } = await server.signIn();

  const hashed = await server.pool.query(
    "SELECT FROM auth_sessions WHERE token_hash = sha256($1)",
    [Buffer.from(token)],
  );

  expect(hashed.rowCount).toBe(1);
  expect(await findTablesContaining(server.pool, token)).toEqual([]);
});

test("revokes the token on sign-out", async () => {
  const user = await server.signIn();

  await user.sendRequest("DELETE", "/auth/session");

  expect((await user.sendRequest("GET", "/account")).status).toBe(401);
});

test("keeps the account's other phone signed in after a sign-out", async () => {
  const firstPhone = await server.signIn();
  const secondPhone = await server.signIn({ subject: firstPhone.subject });

  await firstPhone.sendRequest("DELETE", "/auth/session");

  expect((await secondPhone.sendRequest("GET", "/account")).status).toBe(200);
});

test("signs out the phone unused for longest at an account's 21st sign-in", async () => {
  const activePhone = await server.signIn();
  const { subject } = activePhone;
  advanceDays(2);
  const unusedPhone = await server.signIn({ subject });
  advanceDays(2);
  await activePhone.sendRequest("GET", "/account");
  advanceDays(2);

  await Promise.all(range(19).map(() => server.signIn({ subject })));

  expect((await unusedPhone.sendRequest("GET", "/account")).status).toBe(401);
  expect((await activePhone.sendRequest("GET", "/account")).status).toBe(200);
});

test("expires a token after 180 days without a request", async () => {
  const user = await server.signIn();

  advanceDays(181);

  expect((await user.sendRequest("GET", "/account")).status).toBe(401);
});

test("extends a token that is in use", async () => {
  const user = await server.signIn();
  advanceDays(170);
  await user.sendRequest("GET", "/account");

  advanceDays(170);

  expect((await user.sendRequest("GET", "/account")).status).toBe(200);
});

test("deletes only the expired sessions during maintenance", async () => {
  await server.signIn();
  advanceDays(181);
  const { uid } = await server.signIn();

  await runPeriodicTasks(server);

  expect((await server.pool.query("SELECT uid FROM auth_sessions")).rows).toEqual([{ uid }]);
});
