import { DatabaseUnavailableError } from "../../dev/server/localDatabase";
import { seedDatabase } from "../../dev/server/seedDatabase";
import { startDevServer } from "../../dev/server/startDevServer";
import { startDatabaseProxy } from "../support/databaseProxy";
import { setUpServerPerFile } from "../support/testServer";

const server = setUpServerPerFile();
afterEach(() => jest.restoreAllMocks());

test("seeds the returning member's backup only once", async () => {
  await seedDatabase(server);
  await seedDatabase(server);

  const user = await server.signIn({ subject: "test-returning" });

  expect((await user.sendRequest("GET", "/backup")).body).toEqual({ sessionCount: 70 });
});

test.each([
  ["http://localhost:5173", "http://localhost:5173"],
  ["https://example.org", null],
])("answers a preflight from %s with the allowed origin %s", async (origin, expected) => {
  const response = await fetch(`${server.apiUrl}/account`, {
    method: "OPTIONS",
    headers: { origin },
  });

  expect([response.ok, response.headers.get("Access-Control-Allow-Origin")]).toEqual([
    true,
    expected,
  ]);
});

test("names the fix in one line when PostgreSQL is unreachable", async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  proxy.stop();
  jest.replaceProperty(process, "env", { ...process.env, DATABASE_URL: proxy.databaseUrl });

  const error = await startDevServer().catch((reason) => reason);

  expect(error).toBeInstanceOf(DatabaseUnavailableError);
  expect(error.message).toMatch(/^Cannot use PostgreSQL \(.*ECONNREFUSED.*DATABASE_URL.*$/);
});
