import { createLogger } from "../../../server/src/createLogger";
import { buildBackupRow } from "../../support/backupRows";
import { setUpServerPerFile } from "../../support/testServer";

const logLines: string[] = [];

const server = setUpServerPerFile({
  logger: createLogger("debug", { write: (line) => logLines.push(line) }),
});

test("logs a request by its route pattern", async () => {
  const { id } = buildBackupRow();
  const user = await server.signIn();

  await user.sendRequest("DELETE", `/backup/sessions/${id}`);

  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: "DELETE", route: "/backup/sessions/:id", status: 204 }),
  );
  expect(logLines.join()).not.toContain(id);
});

test("logs no token, subject or nickname", async () => {
  const user = await server.signIn({ provider: "apple", nickname: "PrivateName" });

  expect(logLines.join()).not.toMatch(new RegExp(`${user.token}|${user.subject}|PrivateName|eyJ`));
});

test("reveals no row value of a database error in the log or the response", async () => {
  await server.pool.query(
    "ALTER TABLE accounts ADD CONSTRAINT test_check CHECK (nickname <> 'FailingName')",
  );
  const user = await server.signIn();

  const response = await user.sendRequest("PATCH", "/account", { nickname: "FailingName" });

  expect(response.body.error.code).toBe("internal_error");
  expect(logLines.join()).toContain("test_check");
  expect(logLines.join() + response.body.error.message).not.toContain("FailingName");
});
