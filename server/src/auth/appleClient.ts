import { addMinutes } from "date-fns/addMinutes";
import { compactDecrypt, CompactEncrypt, SignJWT } from "jose";
import { z } from "zod";

import { HttpError } from "../http/HttpError";
import type { AppleProvider } from "./identityProviders";

const REQUEST_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_LIFETIME_MIN = 5;
const CLIENT_SECRET_AUDIENCE = "https://appleid.apple.com";

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

function createClientSecret(apple: AppleProvider, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.webClientId)
    .setAudience(CLIENT_SECRET_AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, CLIENT_SECRET_LIFETIME_MIN))
    .sign(apple.privateKey);
}

/** Posts `fields` with the client credentials, and returns the JSON response if there is one. */
async function postForm(
  apple: AppleProvider,
  url: string,
  fields: Record<string, string>,
  now: Date,
): Promise<unknown> {
  const clientSecret = await createClientSecret(apple, now);
  const response = await fetch(url, {
    method: "POST",
    body: new URLSearchParams({
      ...fields,
      client_id: apple.webClientId,
      client_secret: clientSecret,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new HttpError("service_unavailable", "Apple is unreachable", { cause: error });
  });
  const responseBody: unknown = await response.json().catch(() => null);
  if (response.ok) {
    return responseBody;
  }

  const reason = errorResponseSchema.safeParse(responseBody).data?.error ?? response.status;
  throw reason === "invalid_grant"
    ? new HttpError("invalid_credential", "Apple refused the authorization code")
    : new HttpError("service_unavailable", `Apple refused the request: ${reason}`);
}

export async function exchangeAppleCode(
  apple: AppleProvider,
  { code, redirectUrl }: { code: string; redirectUrl: string },
  now: Date,
): Promise<{ idToken: string; encryptedRefreshToken: string }> {
  const fields = { grant_type: "authorization_code", code, redirect_uri: redirectUrl };
  const tokens = tokenResponseSchema.parse(await postForm(apple, apple.tokenUrl, fields, now));
  const encryptedRefreshToken = await new CompactEncrypt(Buffer.from(tokens.refresh_token))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(apple.tokenEncryptionKey);
  return { idToken: tokens.id_token, encryptedRefreshToken };
}

export async function revokeAppleToken(
  apple: AppleProvider,
  encryptedRefreshToken: string,
  now: Date,
): Promise<void> {
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, apple.tokenEncryptionKey);
  const fields = { token: Buffer.from(plaintext).toString(), token_type_hint: "refresh_token" };
  await postForm(apple, apple.revocationUrl, fields, now);
}
