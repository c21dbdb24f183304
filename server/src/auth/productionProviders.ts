import { createRemoteJWKSet } from "jose";

import type { Settings } from "../settings";
import type { IdentityProviders } from "./identityProviders";

/** The issuers and their keys are constants: no setting can make the server trust another. */
export function createProductionProviders({
  PUBLIC_URL,
  apple,
  google,
}: Settings): IdentityProviders {
  return {
    apple: apple && {
      issuers: ["https://appleid.apple.com"],
      getSigningKey: createRemoteJWKSet(new URL("https://appleid.apple.com/auth/keys")),
      authorizationUrl: "https://appleid.apple.com/auth/authorize",
      tokenUrl: "https://appleid.apple.com/auth/token",
      revocationUrl: "https://appleid.apple.com/auth/revoke",
      redirectBaseUrl: PUBLIC_URL,
      webClientId: apple.APPLE_SERVICES_ID,
      appClientIds: [],
      teamId: apple.APPLE_TEAM_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_PRIVATE_KEY,
      tokenEncryptionKey: apple.APPLE_TOKEN_ENCRYPTION_KEY,
    },
    google: google && {
      issuers: ["https://accounts.google.com", "accounts.google.com"],
      getSigningKey: createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs")),
      authorizationUrl: "https://accounts.google.com/o/oauth2/v2/auth",
      redirectBaseUrl: PUBLIC_URL,
      webClientId: google.GOOGLE_WEB_CLIENT_ID,
      appClientIds: google.GOOGLE_APP_CLIENT_IDS,
    },
  };
}
