import { z } from "zod";

import { accountSchema } from "./account";
import { defineEndpoint } from "./endpoint";
import { timeZoneSchema } from "./fields";

/** The phone opens this path in the system browser to sign in with Apple. */
export const APPLE_AUTHORIZE_PATH = "/auth/apple/authorize";
/** The only address to which the server forwards Apple's authorization code. */
export const APPLE_APP_REDIRECT_URL = "app.hapjang:/oauth/apple";

export const idTokenSchema = z.string().min(1).max(8192);
export const authorizationCodeSchema = z.string().min(1).max(1024);

export const signInCredentialSchema = z.discriminatedUnion("provider", [
  z.strictObject({ provider: z.literal("google"), idToken: idTokenSchema }),
  z.strictObject({
    provider: z.literal("apple"),
    code: authorizationCodeSchema,
    codeVerifier: z.string().min(43).max(128),
  }),
]);
export type SignInCredential = z.infer<typeof signInCredentialSchema>;

export const createNonceEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/nonce",
  auth: "none",
  response: z.object({ nonce: z.string() }),
});

export const signInEndpoint = defineEndpoint({
  method: "POST",
  path: "/auth/session",
  auth: "none",
  body: z.strictObject({
    credential: signInCredentialSchema,
    // Only groups need the time zone, so an unknown one must not keep anyone from their backup.
    timeZone: z.string().pipe(timeZoneSchema.catch("UTC")),
  }),
  response: z.object({ token: z.string(), account: accountSchema }),
});

export const signOutEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/auth/session",
  auth: "required",
});
