import { startTestServer, type TestServer } from "../../support/testServer";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ requestsPerMinute: 2 });
  await server.createNonce();
  await server.createNonce();
});
afterAll(() => server.stop());

test("answers 429 with Retry-After past the rate limit", async () => {
  const response = await fetch(`${server.apiUrl}/auth/nonce`, { method: "POST" });

  expect(response.status).toBe(429);
  expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0);
  expect((await response.json()).error.code).toBe("rate_limited");
});

test("never limits the health route", async () => {
  expect(await server.sendRequest("GET", "/health")).toEqual({
    status: 200,
    body: { status: "ok" },
  });
});
