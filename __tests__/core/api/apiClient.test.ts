import { once } from "node:events";
import http from "node:http";

import { deleteAccountEndpoint, getAccountEndpoint } from "@hapjang/contracts/api/account";
import {
  deleteBackupSessionEndpoint,
  getBackupSummaryEndpoint,
  listBackupSessionsEndpoint,
} from "@hapjang/contracts/api/backup";
import { reportUsageEndpoint } from "@hapjang/contracts/api/usage";

import { type ApiClient, createApiClient } from "../../../src/core/api/apiClient";

const getToken = jest.fn();
const onTokenRefused = jest.fn();

let fakeServer: http.Server;
let client: ApiClient;

beforeEach(async () => {
  jest.resetAllMocks();
  getToken.mockResolvedValue("token");
  fakeServer = http.createServer();
  await once(fakeServer.listen(0, "127.0.0.1"), "listening");
  client = createApiClient({
    baseUrl: `http://127.0.0.1:${fakeServer.address().port}`,
    getToken,
    onTokenRefused,
  });
});

afterEach(() => {
  jest.useRealTimers();
  fakeServer.close();
  fakeServer.closeAllConnections();
});

/** Answers every request alike, and returns the list to which the requests are added. */
function setResponse(status: number, body: object | string = "") {
  const requests: http.IncomingMessage[] = [];
  fakeServer.on("request", (request, response) => {
    requests.push(request);
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  return requests;
}

describe("a working server", () => {
  test("has its response parsed", async () => {
    setResponse(200, { sessionCount: 3 });

    expect(await client.sendRequest(getBackupSummaryEndpoint)).toEqual({ sessionCount: 3 });
  });

  test("receives the token", async () => {
    const requests = setResponse(200, { sessionCount: 3 });

    await client.sendRequest(getBackupSummaryEndpoint);

    expect(requests[0].headers.authorization).toBe("Bearer token");
  });

  test("receives an encoded path parameter", async () => {
    const requests = setResponse(204);

    await client.sendRequest(deleteBackupSessionEndpoint, { params: { id: "a/b" } });

    expect(requests[0].url).toBe("/backup/sessions/a%2Fb");
  });

  test.each([
    ["a&b", "/backup/sessions?cursor=a%26b"],
    [undefined, "/backup/sessions"],
  ])("receives the query value %s as %s", async (cursor, expectedUrl) => {
    const requests = setResponse(200, { sessions: [], nextCursor: null });

    await client.sendRequest(listBackupSessionsEndpoint, { query: { cursor } });

    expect(requests[0].url).toBe(expectedUrl);
  });

  test("receives no token with the usage date", async () => {
    const requests = setResponse(204);

    await client.sendRequest(reportUsageEndpoint, { body: { date: "2027-03-10" } });

    expect(requests[0].headers.authorization).toBeUndefined();
  });

  test("receives no request that needs a session from a signed-out phone", async () => {
    const requests = setResponse(204);
    getToken.mockResolvedValue(null);

    await expect(client.sendRequest(getAccountEndpoint)).rejects.toMatchObject({
      code: "unauthenticated",
    });
    expect(requests).toEqual([]);
  });
});

describe("a slow server", () => {
  async function startRequest() {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    const result = client.sendRequest(getBackupSummaryEndpoint);
    const [, response] = await once(fakeServer, "request");
    return { result, response };
  }

  test("may answer just before 10 s", async () => {
    const { result, response } = await startRequest();

    jest.advanceTimersByTime(9_999);
    response.end('{"sessionCount":1}');

    expect(await result).toEqual({ sessionCount: 1 });
  });

  test("times out at 10 s", async () => {
    const { result } = await startRequest();

    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toMatchObject({ code: "timeout" });
  });

  test("times out when the body stalls", async () => {
    const { result, response } = await startRequest();
    await new Promise((resolve) => response.write('{"sessionCount"', resolve));

    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toMatchObject({ code: "timeout" });
  });
});

describe("an unreachable server", () => {
  test("is reported when it refuses the connection", async () => {
    fakeServer.close();

    await expect(client.sendRequest(getAccountEndpoint)).rejects.toMatchObject({
      code: "unreachable",
    });
  });

  test("is reported when it drops the connection", async () => {
    fakeServer.on("request", (request) => request.destroy());

    await expect(client.sendRequest(getAccountEndpoint)).rejects.toMatchObject({
      code: "unreachable",
    });
  });
});

describe("a refusing server", () => {
  test("ends the session with a 401", async () => {
    setResponse(401);

    await expect(client.sendRequest(getAccountEndpoint)).rejects.toMatchObject({
      code: "unauthenticated",
    });
    expect(onTokenRefused).toHaveBeenCalledWith("token");
  });

  test.each([
    [409, "backup_off"],
    [429, "rate_limited"],
    [503, "service_unavailable"],
  ])("keeps the session with a %i and reports %s", async (status, code) => {
    setResponse(status, { error: { code, message: "" } });

    await expect(client.sendRequest(deleteAccountEndpoint)).rejects.toMatchObject({ code });
    expect(onTokenRefused).not.toHaveBeenCalled();
  });

  test.each([200, 502])("fails the request with an HTML page of status %i", async (status) => {
    setResponse(status, "<h1>Sign in to this network</h1>");

    await expect(client.sendRequest(deleteAccountEndpoint)).rejects.toMatchObject({
      code: "invalid_response",
    });
  });

  test("fails the request with JSON of another shape", async () => {
    setResponse(200, { sessionCount: "three" });

    await expect(client.sendRequest(getBackupSummaryEndpoint)).rejects.toMatchObject({
      code: "invalid_response",
    });
  });
});
