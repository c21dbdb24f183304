import {
  createNonceEndpoint,
  type SignInCredential,
  signInEndpoint,
  signOutEndpoint,
} from "@hapjang/contracts/api/auth";

import { upsertAccount } from "../account/queries";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/transaction";
import { defineRoute, type Route } from "../http/route";
import { exchangeAppleCode } from "./appleClient";
import { getAppleCallbackUrl } from "./appleRedirects";
import { createAuthSession, deleteAuthSession } from "./authSessions";
import { getIdentityProvider, type IdentityProviders } from "./identityProviders";
import { consumeNonce, createNonce } from "./nonces";
import { verifyIdToken } from "./verifyIdToken";

interface VerifiedCredential {
  subject: string;
  nonce: string;
  codeVerifier?: string;
  encryptedRefreshToken?: string;
}

async function verifyCredential(
  identityProviders: IdentityProviders,
  credential: SignInCredential,
  now: Date,
): Promise<VerifiedCredential> {
  if (credential.provider === "google") {
    return verifyIdToken(getIdentityProvider(identityProviders, "google"), credential.idToken, now);
  }
  const apple = getIdentityProvider(identityProviders, "apple");
  const grant = { code: credential.code, redirectUrl: getAppleCallbackUrl(apple) };
  const { idToken, encryptedRefreshToken } = await exchangeAppleCode(apple, grant, now);
  const claims = await verifyIdToken(apple, idToken, now);
  return { ...claims, codeVerifier: credential.codeVerifier, encryptedRefreshToken };
}

export function createAuthRoutes(context: ServerContext): Route[] {
  const { pool, identityProviders, clock, accountEvents } = context;
  return [
    defineRoute(createNonceEndpoint, async () => ({ nonce: await createNonce(pool, clock.now()) })),

    defineRoute(signInEndpoint, async ({ body: { credential, timeZone } }) => {
      const now = clock.now();
      const verified = await verifyCredential(identityProviders, credential, now);
      return runTransaction(pool, async (client) => {
        await consumeNonce(client, verified, now);
        const account = await upsertAccount(client, {
          provider: credential.provider,
          subject: verified.subject,
          encryptedRefreshToken: verified.encryptedRefreshToken,
          timeZone,
          now,
        });
        return { token: await createAuthSession(client, account.uid, now), account };
      });
    }),

    defineRoute(signOutEndpoint, async ({ session }) => {
      await deleteAuthSession(pool, session.id);
      accountEvents.emit("signedOut", { sessionId: session.id });
    }),
  ];
}
