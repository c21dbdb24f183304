import { createSecretKey, generateKeyPairSync } from "node:crypto";
import http from "node:http";

import { signInProviderSchema } from "@hapjang/contracts/api/account";
import type { SignInCredential } from "@hapjang/contracts/api/auth";
import { getUnixTime } from "date-fns/getUnixTime";
import express from "express";
import { createRemoteJWKSet } from "jose";
import { OAuth2Issuer, OAuth2Service } from "oauth2-mock-server";
import { z } from "zod";

import type { IdentityProviders } from "../../server/src/auth/identityProviders";
import type { Clock } from "../../server/src/context";
import { authorizeWithApple } from "./appleBrowserFlow";
import { listenOnLoopback } from "./loopback";
import { createTestLoginPage } from "./testLoginPage";

const WEB_CLIENT_ID = "hapjang-test-web";
const APP_CLIENT_ID = "hapjang-test-app";
const TOKEN_LIFETIME_SEC = 600;

const credentialRequestSchema = z.object({
  provider: signInProviderSchema,
  subject: z.string(),
  nonce: z.string(),
});
type CredentialRequest = z.infer<typeof credentialRequestSchema>;

function createIdentityProviders(issuerUrl: string): Required<IdentityProviders> {
  const google = {
    issuers: [issuerUrl],
    webClientId: WEB_CLIENT_ID,
    appClientIds: [APP_CLIENT_ID],
    getSigningKey: createRemoteJWKSet(new URL("/jwks", issuerUrl)),
    authorizationUrl: `${issuerUrl}/authorize`,
    // The API has no port yet, so the issuer forwards these redirects to it.
    redirectBaseUrl: `${issuerUrl}/api`,
  };
  const apple = {
    ...google,
    appClientIds: [],
    tokenUrl: `${issuerUrl}/token`,
    revocationUrl: `${issuerUrl}/revoke`,
    teamId: "TESTTEAM",
    keyId: "TESTKEY",
    privateKey: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey,
    // Constant, so that tokens in the dev database stay readable after a restart.
    tokenEncryptionKey: createSecretKey(Buffer.alloc(32)),
  };
  return { apple, google };
}

/** Starts a local OpenID Connect issuer that stands in for Apple and Google and signs in anyone. */
export async function startTestIssuer(options: {
  port: number;
  clock: Clock;
  getApiUrl(): string;
}) {
  const { port, clock, getApiUrl } = options;
  const issuer = new OAuth2Issuer();
  const service = new OAuth2Service(issuer);
  await issuer.keys.generate("RS256");

  function getTimeClaims() {
    const nowSec = getUnixTime(clock.now());
    return { iat: nowSec, nbf: nowSec, exp: nowSec + TOKEN_LIFETIME_SEC };
  }

  const subjectByCode = new Map<unknown, unknown>();
  service.on("beforeAuthorizeRedirect", ({ url }, request) => {
    subjectByCode.set(url.searchParams.get("code"), request.query.login_hint);
  });
  service.on("beforeTokenSigning", ({ payload }, request) => {
    Object.assign(payload, getTimeClaims(), { sub: subjectByCode.get(request.body.code) });
  });

  /** Signs a valid ID token for the phone app, with `claims` added or overridden. */
  function signIdToken(claims: Record<string, unknown>): Promise<string> {
    return issuer.buildToken({
      scopesOrTransform: (_header, payload) =>
        Object.assign(payload, getTimeClaims(), { aud: APP_CLIENT_ID }, claims),
    });
  }

  async function createCredential(request: CredentialRequest): Promise<SignInCredential> {
    const { provider, subject, nonce } = request;
    return provider === "apple"
      ? { provider, ...(await authorizeWithApple(getApiUrl(), subject, nonce)) }
      : { provider, idToken: await signIdToken({ sub: subject, nonce }) };
  }

  const app = express();
  app.post("/credentials", express.json(), async (request, response) => {
    response.json(await createCredential(credentialRequestSchema.parse(request.body)));
  });
  app.get("/authorize", createTestLoginPage(signIdToken));
  app.use("/api", (request, response) => response.redirect(307, getApiUrl() + request.url));
  app.all(
    ["/authorize", "/token", "/revoke", "/jwks"],
    express.urlencoded(),
    service.requestHandler,
  );

  const httpServer = http.createServer(app);
  const url = await listenOnLoopback(httpServer, port);
  issuer.url = url;

  return {
    url,
    /** Serves the other dev-only routes too. */
    app,
    /** The simulator, whose events let a test inspect requests and change responses. */
    service,
    identityProviders: createIdentityProviders(url),
    signIdToken,
    createCredential,
    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
