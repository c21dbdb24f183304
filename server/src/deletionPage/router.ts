import { signInProviderSchema } from "@hapjang/contracts/api/account";
import { idTokenSchema } from "@hapjang/contracts/api/auth";
import express, { type Request, Router } from "express";
import { z } from "zod";

import { deleteAccount } from "../account/deleteAccount";
import { findAccountByIdentity } from "../account/queries";
import { getIdentityProvider } from "../auth/identityProviders";
import { consumeNonce, createNonce } from "../auth/nonces";
import { verifyIdToken } from "../auth/verifyIdToken";
import type { ServerContext } from "../context";
import { createErrorHandler } from "../http/errorHandler";
import { MAX_BODY_BYTES } from "../http/limits";
import { parseInput } from "../http/parseInput";
import type { Language } from "./messages";
import { DELETION_PATH, renderConfirmationPage, renderOutcomePage, renderStartPage } from "./pages";

const paramsSchema = z.object({ provider: signInProviderSchema });
const formSchema = z.object({ id_token: idTokenSchema });

function getLanguage(request: Request): Language {
  return request.acceptsLanguages("en", "ko") === "ko" ? "ko" : "en";
}

/**
 * Serves the page on which someone without the app deletes an account, as Google Play requires.
 * The server has no email address to match a request against, so the visitor signs in.
 */
export function createDeletionPageRouter(context: ServerContext): Router {
  const { pool, identityProviders, clock, logger } = context;
  const parseForm = express.urlencoded({ limit: MAX_BODY_BYTES });
  const router = Router();

  async function verifyPostedToken(request: Request) {
    const { provider } = parseInput("params", paramsSchema, request.params);
    const idToken = parseInput("body", formSchema, request.body).id_token;
    const identityProvider = getIdentityProvider(identityProviders, provider);
    const { subject, nonce } = await verifyIdToken(identityProvider, idToken, clock.now());
    const account = await findAccountByIdentity(pool, { provider, subject });
    return { provider, idToken, nonce, account };
  }

  router.get(DELETION_PATH, (request, response) => {
    const providers = signInProviderSchema.options.filter((name) => identityProviders[name]);
    response.send(renderStartPage(getLanguage(request), providers));
  });

  router.get(`${DELETION_PATH}/:provider`, async (request, response) => {
    const { provider } = parseInput("params", paramsSchema, request.params);
    const identityProvider = getIdentityProvider(identityProviders, provider);
    const query = new URLSearchParams({
      client_id: identityProvider.webClientId,
      redirect_uri: `${identityProvider.redirectBaseUrl}${DELETION_PATH}/${provider}`,
      response_mode: "form_post",
      // Apple returns an ID token only together with a code.
      response_type: provider === "apple" ? "code id_token" : "id_token",
      ...(provider === "google" && { scope: "openid", prompt: "select_account" }),
      nonce: await createNonce(pool, clock.now()),
    });
    response.redirect(`${identityProvider.authorizationUrl}?${query}`);
  });

  router.post(`${DELETION_PATH}/:provider`, parseForm, async (request, response) => {
    const { provider, idToken, account } = await verifyPostedToken(request);
    const language = getLanguage(request);
    response.send(
      account
        ? renderConfirmationPage(language, provider, idToken)
        : renderOutcomePage(language, "noAccount"),
    );
  });

  router.post(`${DELETION_PATH}/:provider/confirm`, parseForm, async (request, response) => {
    const { nonce, account } = await verifyPostedToken(request);
    if (account) {
      await consumeNonce(pool, { nonce }, clock.now());
      await deleteAccount(context, account.uid);
    }
    response.send(renderOutcomePage(getLanguage(request), "deleted"));
  });

  router.use(
    createErrorHandler(logger, (_error, request, response) => {
      const outcome = [400, 401].includes(response.statusCode) ? "signInFailed" : "unavailable";
      response.send(renderOutcomePage(getLanguage(request), outcome));
    }),
  );
  return router;
}
