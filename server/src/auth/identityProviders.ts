import type { KeyObject } from "node:crypto";

import type { SignInProvider } from "@hapjang/contracts/api/account";
import type { JWTVerifyGetKey } from "jose";

import { HttpError } from "../http/HttpError";

/** An OpenID Connect provider whose ID tokens the server accepts. */
export interface IdentityProvider {
  issuers: string[];
  /** The client id of this server's own browser flows. */
  webClientId: string;
  /** The client ids of the phone apps. With `webClientId`, they are the accepted audiences. */
  appClientIds: string[];
  getSigningKey: JWTVerifyGetKey;
  authorizationUrl: string;
  /** This server's public address, under which its redirect URLs are registered. */
  redirectBaseUrl: string;
}

export interface AppleProvider extends IdentityProvider {
  tokenUrl: string;
  revocationUrl: string;
  teamId: string;
  keyId: string;
  /** Signs the client secret. */
  privateKey: KeyObject;
  /** Encrypts stored refresh tokens. 256 bits. */
  tokenEncryptionKey: KeyObject;
}

export interface IdentityProviders {
  apple?: AppleProvider;
  google?: IdentityProvider;
}

export function getIdentityProvider<Name extends SignInProvider>(
  identityProviders: IdentityProviders,
  name: Name,
): NonNullable<IdentityProviders[Name]> {
  const provider = identityProviders[name];
  if (!provider) {
    throw new HttpError("provider_disabled", `This server has no settings for provider ${name}`);
  }
  return provider;
}
