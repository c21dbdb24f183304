import { errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";

import { HttpError } from "../http/HttpError";
import type { IdentityProvider } from "./identityProviders";

const CLOCK_TOLERANCE_SEC = 30;

/** OpenID Connect limits `sub` to 255 ASCII characters. */
const claimsSchema = z.object({ sub: z.string().regex(/^[ -~]{1,255}$/), nonce: z.string() });

/** Keeps a failed key download, which a retry can fix, apart from an invalid token. */
function createKeyResolver(provider: IdentityProvider): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await provider.getSigningKey(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new HttpError("service_unavailable", "The provider's signing keys are unreachable", {
        cause: error,
      });
    }
  };
}

/** Verifies signature, issuer, audience and expiry. The caller must consume the returned nonce. */
export async function verifyIdToken(
  provider: IdentityProvider,
  idToken: string,
  now: Date,
): Promise<{ subject: string; nonce: string }> {
  const { payload } = await jwtVerify(idToken, createKeyResolver(provider), {
    algorithms: ["RS256"],
    issuer: provider.issuers,
    audience: [provider.webClientId, ...provider.appClientIds],
    requiredClaims: ["exp"],
    currentDate: now,
    clockTolerance: CLOCK_TOLERANCE_SEC,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError
      ? new HttpError("invalid_credential", `The ID token is invalid: ${error.message}`)
      : error;
  });

  const claims = claimsSchema.safeParse(payload);
  if (!claims.success) {
    throw new HttpError("invalid_credential", "The ID token lacks a valid sub or nonce claim");
  }
  return { subject: claims.data.sub, nonce: claims.data.nonce };
}
