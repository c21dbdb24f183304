import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";

import { findTablesContaining } from "../../support/findTablesContaining";
import { setUpServerPerFile, TEST_SERVER_TIME } from "../../support/testServer";

const NOW_SEC = Date.parse(TEST_SERVER_TIME) / 1000;

const server = setUpServerPerFile();
beforeEach(() => server.clock.setTime(TEST_SERVER_TIME));

async function createIdToken(claims = {}) {
  return server.issuer.signIdToken({
    sub: "subject",
    nonce: await server.createNonce(),
    ...claims,
  });
}

function postIdToken(idToken: string) {
  const body = { credential: { provider: "google", idToken }, timeZone: "Asia/Seoul" };
  return server.sendRequest("POST", "/auth/session", { body });
}

function buildRefusal(cause: string) {
  const error = { code: "invalid_credential", message: expect.stringContaining(cause) };
  return { status: 401, body: { error } };
}

test("creates an account with backup on and no nickname", async () => {
  const { body } = await postIdToken(await createIdToken());

  expect(body.account).toMatchObject({ provider: "google", backupOn: true, nickname: null });
});

test("returns the same account to the same subject", async () => {
  const first = await server.signIn();

  expect((await server.signIn({ subject: first.subject })).uid).toBe(first.uid);
});

test("creates one account for simultaneous first sign-ins", async () => {
  const users = await Promise.all(
    [1, 2, 3, 4].map(() => server.signIn({ subject: "simultaneous" })),
  );

  expect(new Set(users.map((user) => user.uid)).size).toBe(1);
});

test("keeps equal subjects of two providers apart", async () => {
  const { subject, uid } = await server.signIn({ provider: "google" });

  expect((await server.signIn({ provider: "apple", subject })).uid).not.toBe(uid);
});

test("signs in with UTC when the phone's time zone is unknown", async () => {
  const user = await server.signIn({ timeZone: "GMT+09:00" });

  expect((await user.sendRequest("GET", "/account")).body.timeZone).toBe("UTC");
});

test("stores neither the name nor the email address of a token", async () => {
  const response = await postIdToken(
    await createIdToken({ name: "private-name", email: "private-name@example.org" }),
  );

  expect(response.status).toBe(200);
  expect(await findTablesContaining(server.pool, "private-name")).toEqual([]);
});

test.each([
  ["an expired token", { exp: NOW_SEC - 60 }, '"exp"'],
  ["a token without an expiry", { exp: undefined }, '"exp"'],
  ["another audience", { aud: "another-app" }, '"aud"'],
  ["another issuer", { iss: "another-issuer" }, '"iss"'],
  ["a token without a subject", { sub: undefined }, "sub"],
  ["a subject with a NUL character", { sub: "a\0b" }, "sub"],
  ["a token without a nonce", { nonce: undefined }, "nonce"],
  ["a nonce that the server never issued", { nonce: "invented" }, "nonce"],
])("refuses %s", async (_name, claims, cause) => {
  expect(await postIdToken(await createIdToken(claims))).toEqual(buildRefusal(cause));
});

test("refuses a token signed with another key", async () => {
  const validToken = await createIdToken();
  const idToken = await new SignJWT(decodeJwt(validToken))
    .setProtectedHeader(decodeProtectedHeader(validToken))
    .sign((await generateKeyPair("RS256")).privateKey);

  expect(await postIdToken(idToken)).toEqual(buildRefusal("signature"));
});

test("refuses an unsigned token", async () => {
  const idToken = new UnsecuredJWT(decodeJwt(await createIdToken())).encode();

  expect(await postIdToken(idToken)).toEqual(buildRefusal('"alg"'));
});

test("refuses text that is not a token", async () => {
  expect(await postIdToken("not a token")).toEqual(buildRefusal("invalid"));
});

test("refuses a token the second time", async () => {
  const idToken = await createIdToken();
  await postIdToken(idToken);

  expect(await postIdToken(idToken)).toEqual(buildRefusal("nonce"));
});

test("refuses a nonce after 30 minutes", async () => {
  const nonce = await server.createNonce();
  server.clock.setTime("2027-03-10T03:30:00Z");

  expect(await postIdToken(await createIdToken({ nonce }))).toEqual(buildRefusal("nonce"));
});
