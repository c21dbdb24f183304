import { randomUUID } from "node:crypto";

import { type DevServerOptions, startDevServer } from "../../dev/server/startDevServer";

export const TEST_SERVER_TIME = "2027-03-10T03:00:00Z";

/** A clock that stands still until `setTime` moves it. */
function createTestClock() {
  let currentTime = new Date(TEST_SERVER_TIME);
  return {
    now: () => currentTime,
    setTime(time: string | Date) {
      currentTime = new Date(time);
    },
  };
}

type TestServerOptions = Omit<DevServerOptions, "clock"> & {
  clock?: ReturnType<typeof createTestClock>;
};

interface SignInOptions {
  provider?: "apple" | "google";
  subject?: string;
  timeZone?: string;
  nickname?: string;
}

/** Starts the real server on a throwaway database, with helpers that call it over HTTP. */
export async function startTestServer({
  clock = createTestClock(),
  ...options
}: TestServerOptions = {}) {
  const server = await startDevServer({ ...options, clock });

  async function sendRequest(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ) {
    const response = await fetch(server.apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  async function createNonce(): Promise<string> {
    return (await sendRequest("POST", "/auth/nonce")).body.nonce;
  }

  /** Signs in through the test issuer, as a new account unless `subject` is given. */
  async function signIn({
    provider = "google",
    subject = randomUUID(),
    timeZone = "Asia/Seoul",
    nickname,
  }: SignInOptions = {}) {
    const credential = await server.issuer.createCredential({
      provider,
      subject,
      nonce: await createNonce(),
    });
    const response = await sendRequest("POST", "/auth/session", { body: { credential, timeZone } });
    if (response.status !== 200) {
      throw new Error(`Sign-in failed: ${JSON.stringify(response.body)}`);
    }
    const token: string = response.body.token;
    const uid: string = response.body.account.uid;
    if (nickname) {
      await sendRequest("PATCH", "/account", { token, body: { nickname } });
    }
    return {
      uid,
      token,
      subject,
      sendRequest: (method: string, path: string, body?: unknown) =>
        sendRequest(method, path, { token, body }),
    };
  }

  return { ...server, clock, sendRequest, createNonce, signIn };
}

/** Returns an object that is one running server, with one database, during all tests of the file. */
export function setUpServerPerFile(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["signIn"]>>;
