import { setUpFakeIntervals } from "../../support/fakeIntervals";
import { setUpServerPerTest } from "../../support/groupServer";

setUpFakeIntervals();
const server = setUpServerPerTest({ requestsPerMinute: 2 });

beforeEach(async () => {
  await server.createNonce();
  await server.createNonce();
});

test("answers 429 with Retry-After past the rate limit", async () => {
  const response = await fetch(`${server.apiUrl}/auth/nonce`, { method: "POST" });

  expect(response.status).toBe(429);
  expect(response.headers.get("Retry-After")).toBe("60");
  expect((await response.json()).error.code).toBe("rate_limited");
});

test("never limits the health route", async () => {
  expect(await server.sendRequest("GET", "/health")).toEqual({
    status: 200,
    body: { status: "ok" },
  });
});
