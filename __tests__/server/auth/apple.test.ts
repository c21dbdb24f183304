import { createPublicKey } from "node:crypto";
import { once } from "node:events";

import { jwtVerify } from "jose";

import { runMaintenance } from "../../../server/src/auth/maintenance";
import { createLogger } from "../../../server/src/createLogger";
import { findTablesContaining } from "../../support/findTablesContaining";
import { setUpServerPerFile } from "../../support/testServer";

const logger = createLogger("silent");

const server = setUpServerPerFile({ logger });

async function createCredential() {
  const nonce = await server.createNonce();
  return server.issuer.createCredential({ provider: "apple", subject: "subject", nonce });
}

function postCredential(credential: unknown) {
  return server.sendRequest("POST", "/auth/session", { body: { credential, timeZone: "UTC" } });
}

async function signInWithApple() {
  const tokenExchange = once(server.issuer.service, "beforeResponse");
  const user = await server.signIn({ provider: "apple" });
  const [response, request] = await tokenExchange;
  return { user, refreshToken: response.body.refresh_token, tokenRequest: request.body };
}

function failNextTokenRequest(statusCode: number, error: string) {
  server.issuer.service.once("beforeResponse", (response) =>
    Object.assign(response, { statusCode, body: { error } }),
  );
}

function failNextRevocation() {
  server.issuer.service.once("beforeRevoke", (response) =>
    Object.assign(response, { statusCode: 503 }),
  );
}

test("authenticates to Apple with an ES256 client secret", async () => {
  const { apple } = server.issuer.identityProviders;
  const { tokenRequest } = await signInWithApple();

  const secret = await jwtVerify(tokenRequest.client_secret, createPublicKey(apple.privateKey), {
    currentDate: server.clock.now(),
  });

  expect(secret).toMatchObject({
    protectedHeader: { alg: "ES256", kid: apple.keyId },
    payload: { iss: apple.teamId, sub: apple.webClientId, aud: "https://appleid.apple.com" },
  });
});

test("refuses a code with another PKCE verifier", async () => {
  const response = await postCredential({
    ...(await createCredential()),
    codeVerifier: "x".repeat(43),
  });

  expect(response).toMatchObject({ status: 401, body: { error: { code: "invalid_credential" } } });
});

test("answers 401 when Apple refuses the code", async () => {
  failNextTokenRequest(400, "invalid_grant");

  expect((await postCredential(await createCredential())).status).toBe(401);
});

test("answers 503 when Apple fails", async () => {
  failNextTokenRequest(500, "server_error");

  expect((await postCredential(await createCredential())).status).toBe(503);
});

test("refuses to start a sign-in for another redirect address", async () => {
  const query = `state=a&nonce=b&code_challenge=${"A".repeat(43)}&code_challenge_method=S256&redirect_uri=other:/app`;

  const response = await server.sendRequest("GET", `/auth/apple/authorize?${query}`);

  expect(response.body.error.message).toContain("query.redirect_uri");
});

test("returns to the app with access_denied when the user cancels at Apple", async () => {
  const url = `${server.apiUrl}/auth/apple/callback?state=abc&error=user_cancelled_authorize`;

  const response = await fetch(url, { redirect: "manual" });

  expect(response.headers.get("location")).toBe(
    "app.hapjang:/oauth/apple?state=abc&error=access_denied",
  );
});

test("never stores the refresh token in clear text", async () => {
  const { refreshToken } = await signInWithApple();

  expect(await findTablesContaining(server.pool, refreshToken)).toEqual([]);
});

test("revokes the refresh token when the account is deleted", async () => {
  const { user, refreshToken } = await signInWithApple();
  const revocation = once(server.issuer.service, "beforeRevoke");

  await user.sendRequest("DELETE", "/account");

  const [, request] = await revocation;
  expect(request.body).toMatchObject({ token: refreshToken, token_type_hint: "refresh_token" });
});

test("deletes the account although the revocation fails", async () => {
  const { user } = await signInWithApple();
  failNextRevocation();

  const response = await user.sendRequest("DELETE", "/account");

  expect(response.status).toBe(204);
  expect(await findTablesContaining(server.pool, user.uid)).toEqual([]);
});

test("retries a failed revocation during maintenance", async () => {
  const { user, refreshToken } = await signInWithApple();
  failNextRevocation();
  await user.sendRequest("DELETE", "/account");
  const revokedTokens = [];
  server.issuer.service.on("beforeRevoke", (_response, request) =>
    revokedTokens.push(request.body.token),
  );

  await runMaintenance({ ...server, identityProviders: server.issuer.identityProviders, logger });

  expect(revokedTokens).toContain(refreshToken);
  expect((await server.pool.query("SELECT FROM pending_revocations")).rowCount).toBe(0);
});
