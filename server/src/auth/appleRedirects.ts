import {
  APPLE_APP_REDIRECT_URL,
  APPLE_AUTHORIZE_PATH,
  authorizationCodeSchema,
} from "@hapjang/contracts/api/auth";
import { Router } from "express";
import { z } from "zod";

import type { ServerContext } from "../context";
import { parseInput } from "../http/parseInput";
import { type AppleProvider, getIdentityProvider } from "./identityProviders";
import { bindCodeChallenge } from "./nonces";

const CALLBACK_PATH = "/auth/apple/callback";

const opaqueValueSchema = z.string().min(1).max(256);

const authorizeQuerySchema = z.object({
  state: opaqueValueSchema,
  nonce: opaqueValueSchema,
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal("S256"),
  redirect_uri: z.literal(APPLE_APP_REDIRECT_URL),
});

const callbackQuerySchema = z.object({
  state: opaqueValueSchema,
  code: authorizationCodeSchema.optional(),
});

export function getAppleCallbackUrl(apple: AppleProvider): string {
  return apple.redirectBaseUrl + CALLBACK_PATH;
}

/**
 * Apple redirects only to HTTPS and has no PKCE, so the phone's browser passes through this server
 * in both directions. The server binds the phone's PKCE challenge to the nonce, and the code is
 * useless without the server's client secret, so an app that intercepts it cannot sign in.
 */
export function createAppleRedirectRouter({ pool, identityProviders }: ServerContext): Router {
  const router = Router();

  router.get(APPLE_AUTHORIZE_PATH, async (request, response) => {
    const apple = getIdentityProvider(identityProviders, "apple");
    const query = parseInput("query", authorizeQuerySchema, request.query);
    await bindCodeChallenge(pool, query.nonce, query.code_challenge);
    // No scope: the server asks for neither name nor email address.
    const appleQuery = new URLSearchParams({
      client_id: apple.webClientId,
      redirect_uri: getAppleCallbackUrl(apple),
      response_type: "code",
      response_mode: "query",
      state: query.state,
      nonce: query.nonce,
    });
    response.redirect(`${apple.authorizationUrl}?${appleQuery}`);
  });

  router.get(CALLBACK_PATH, (request, response) => {
    const { state, code } = parseInput("query", callbackQuerySchema, request.query);
    const appQuery = new URLSearchParams(
      code ? { state, code } : { state, error: "access_denied" },
    );
    response.redirect(`${APPLE_APP_REDIRECT_URL}?${appQuery}`);
  });

  return router;
}
